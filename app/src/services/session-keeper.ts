import { Listeners, type Membership } from '@fmm/core';
import { messageOf } from '../utils/errors';
import {
  onSessionChangeElsewhere,
  readSession,
  revokeSession,
  signInWithCode,
  writeSession,
  type Session,
} from './accounts';
import { connection, type ApiError } from './api';
import { writePreference } from './preferences';
import { serverAddress, takeOpeningLink } from './server-address';
import { forgetCopy, Workspace } from './sync/workspace';

export interface SessionState {
  starting: boolean;
  session: Session | null;
  /** Open for as long as a member of an organisation is signed in. */
  workspace: Workspace | null;
  /** Why the person is looking at Sign-in. */
  notice: string | null;
}

/** Tells someone whom the server no longer admits what has happened, and what they can do. */
function whySignedOut({ code }: ApiError, workspace: Workspace | null): string {
  const view = workspace?.device.state.view;
  const organisation = view?.get('organisation', view.actor.orgId)?.name ?? 'the organisation';
  if (code === 'no_organisation') return `You have left ${organisation}. Sign in to join or create another.`;
  if (code === 'deactivated')
    return `An administrator has turned off your access to ${organisation}. Ask them if you need it back.`;
  // Deleting an account deletes its sessions, so the server can't tell it from any other that has ended.
  if (view?.get('user', view.actor.id)?.deletionRequestedAt)
    return 'Your session has ended, most likely because your account has been deleted as you asked.';
  return 'Your session has ended. Sign in again, and any unsent changes will be sent.';
}

export const codeInLink = (link: string): string => link.trim().replace(/^.*#code=/, '');

/** Holds who is signed in, and opens and closes their workspace to match. */
export class SessionKeeper {
  state: SessionState = { starting: true, session: null, workspace: null, notice: null };
  private readonly listeners = new Listeners();
  readonly subscribe = this.listeners.subscribe;
  private turn = Promise.resolve();
  private unwatch: (() => void) | undefined;

  async start(): Promise<void> {
    connection.onSessionEnded = (refusal) =>
      void this.change(null, { notice: whySignedOut(refusal, this.state.workspace) });
    this.unwatch = onSessionChangeElsewhere(
      () => void readSession().then((session) => this.change(session, { stored: true })),
    );
    const link = takeOpeningLink();
    let notice: string | null = null;
    try {
      const server = serverAddress.initial;
      if (link) return await this.begin(server, await signInWithCode(server, codeInLink(link)));
    } catch (error) {
      notice = messageOf(error);
    }
    await this.change(await readSession(), { stored: true, notice });
  }

  async stop(): Promise<void> {
    this.unwatch?.();
    await this.state.workspace?.close();
  }

  async begin(
    server: string,
    { token, user: { id, orgId, role, email } }: Pick<Membership, 'user'> & { token: string },
  ): Promise<void> {
    await writePreference('server', server);
    await this.change({ server, token, user: { id, orgId, role, email } });
  }

  async join({ user }: Membership): Promise<void> {
    const { session } = this.state;
    if (session) await this.begin(session.server, { token: session.token, user });
  }

  async signOut(): Promise<void> {
    // Offline, the server can't be told, but this device forgets the token all the same.
    void revokeSession().catch(() => undefined);
    await this.change(null, { keepSent: false });
  }

  private change(
    session: Session | null,
    { stored = false, keepSent = true, notice = null as string | null } = {},
  ): Promise<void> {
    const step = async () => {
      const { workspace: old } = this.state;
      const previous = this.state.session ?? (await readSession());
      // The old workspace closes before the token changes, so that nobody sends another's queue.
      await old?.close();
      Object.assign(connection, { server: session?.server ?? '', token: session?.token });
      if (!stored) await writeSession(session);
      if (previous?.user.orgId && previous.user.id !== session?.user.id)
        await forgetCopy(previous.user.id, { keepSent });
      const { id, orgId, role } = session?.user ?? {};
      const workspace = id && orgId && role ? await Workspace.open({ id, orgId, role, unitIds: [] }) : null;
      this.show({ starting: false, session, workspace, notice });
    };
    return (this.turn = this.turn.then(step).catch((error: unknown) => {
      this.show({
        starting: false,
        session: null,
        workspace: null,
        notice: `This device's storage can't be opened: ${messageOf(error)}`,
      });
    }));
  }

  private show(state: SessionState): void {
    this.state = state;
    this.listeners.notify();
  }
}
