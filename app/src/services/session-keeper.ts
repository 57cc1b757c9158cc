import { Listeners, t, type Membership } from '@fmm/core';
import { messageOf } from '../utils/errors';
import {
  joinWithCode,
  onSessionChangeElsewhere,
  readSession,
  signInWithCode,
  writeSession,
  type Session,
} from './accounts';
import { connection, type ApiError } from './api';
import { forgetPerson, type Forgetting } from './forget-person';
import { writePreference } from './preferences';
import { leaveForHome, serverAddress, takeOpeningLink } from './server-address';
import { SignOuts } from './sign-outs';
import { Workspace } from './sync/workspace';

export interface SessionState {
  starting: boolean;
  session: Session | null;
  /** Open for as long as a member of an organisation is signed in. */
  workspace: Workspace | null;
  /** Why the person is looking at Sign-in, or at Create organisation. */
  notice: string | null;
}

/** Tells someone whom the server no longer admits what has happened, and what they can do. */
function whySignedOut({ code }: ApiError, workspace: Workspace | null): string {
  const view = workspace?.device.state.view;
  const organisation = view?.get('organisation', view.actor.orgId)?.name ?? t('the organisation');
  if (code === 'erased') return t('Your account has been deleted, and this device has been cleared.');
  if (code === 'deactivated')
    return t('An administrator has turned off your access to {organisation}. Ask them if you need it back.', {
      organisation,
    });
  if (view?.get('organisation', view.actor.orgId)?.closedAt)
    return t('You have closed {organisation}.', { organisation });
  if (code === 'no_organisation' || view?.get('user', view.actor.id)?.leftAt)
    return t('You have left {organisation}.', { organisation });
  return t('Your session has ended. Sign in again, and any unsent changes will be sent.');
}

const FORGOTTEN_ON: Partial<Record<string, Forgetting>> = {
  no_organisation: 'sent',
  deactivated: 'sent',
  session_ended: 'sent',
  erased: 'everything',
};

export const codeInLink = (link: string): string => link.trim().replace(/^.*#code=/, '');

/** Holds who is signed in, and opens and closes their workspace to match. */
export class SessionKeeper {
  state: SessionState = { starting: true, session: null, workspace: null, notice: null };
  private readonly listeners = new Listeners();
  readonly subscribe = this.listeners.subscribe;
  private readonly signOuts = new SignOuts();
  private turn = Promise.resolve();
  private unwatch: (() => void) | undefined;

  async start(): Promise<void> {
    connection.onSessionEnded = (refusal) => void this.refused(refusal);
    void this.signOuts.send();
    this.unwatch = onSessionChangeElsewhere(
      () => void readSession().then((session) => this.change(session, { stored: true })),
    );
    const link = takeOpeningLink();
    let notice: string | null = null;
    try {
      if (link) return await this.openLink(codeInLink(link));
    } catch (error) {
      notice = messageOf(error);
    }
    await this.change(await readSession(), { stored: true, notice });
  }

  async stop(): Promise<void> {
    this.unwatch?.();
    this.signOuts.stop();
    await this.state.workspace?.close();
  }

  async begin(
    server: string,
    { token, user: { id, orgId, role, email } }: Pick<Membership, 'user'> & { token: string },
  ): Promise<void> {
    await writePreference('server', server);
    const replaced = await readSession();
    if (replaced && replaced.token !== token) await this.signOuts.add(replaced);
    leaveForHome();
    await this.change({ server, token, user: { id, orgId, role, email } });
  }

  async join({ user }: Membership): Promise<void> {
    const { session } = this.state;
    if (session) await this.begin(session.server, { token: session.token, user });
  }

  async signOut(): Promise<void> {
    if (this.state.session) await this.signOuts.add(this.state.session);
    await this.change(null, { forget: 'sent' });
  }

  /** Someone who is signed in and waits for their invitation's link joins with it. For anyone else it is a sign-in. */
  private async openLink(code: string): Promise<void> {
    const server = serverAddress.initial;
    const waiting = await readSession();
    const joined = waiting && !waiting.user.orgId && (await joinWithCode(waiting, code).catch(() => null));
    await this.begin(server, joined ? { ...joined, token: waiting.token } : await signInWithCode(server, code));
  }

  /** Someone who has left stays signed in, to join or create another organisation. */
  private async refused(refusal: ApiError): Promise<void> {
    const { session, workspace } = this.state;
    const hasLeft = refusal.code === 'no_organisation';
    if (hasLeft && !workspace) return;
    const next = hasLeft && session ? { ...session, user: { ...session.user, orgId: null, role: null } } : null;
    await this.change(next, { notice: whySignedOut(refusal, workspace), forget: FORGOTTEN_ON[refusal.code ?? ''] });
  }

  private change(
    session: Session | null,
    { stored = false, forget = 'copy' as Forgetting, notice = null as string | null } = {},
  ): Promise<void> {
    const step = async () => {
      const { workspace: old } = this.state;
      const previous = this.state.session ?? (await readSession());
      // The old workspace closes before the token changes, so that nobody sends another's queue.
      await old?.close();
      Object.assign(connection, { server: session?.server ?? '', token: session?.token });
      if (!stored) await writeSession(session);
      if (previous?.user.orgId && (previous.user.id !== session?.user.id || !session.user.orgId))
        await forgetPerson(previous.user.id, forget);
      const { id, orgId, role } = session?.user ?? {};
      const workspace = id && orgId && role ? await Workspace.open({ id, orgId, role, unitIds: [] }) : null;
      this.show({ starting: false, session, workspace, notice });
    };
    return (this.turn = this.turn.then(step).catch((error: unknown) => {
      this.show({
        starting: false,
        session: null,
        workspace: null,
        notice: t("This device's storage can't be opened: {message}", { message: messageOf(error) }),
      });
    }));
  }

  private show(state: SessionState): void {
    this.state = state;
    this.listeners.notify();
  }
}
