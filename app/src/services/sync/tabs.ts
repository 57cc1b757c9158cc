export interface Tabs<Message> {
  tell(message: Message): void;
  /** Calls back once this tab is the one that syncs. */
  whenLeading(lead: () => void): void;
  close(): void;
}

/** A phone is its own only tab. */
export const joinTabs = <Message>(_name: string, _hear: (message: Message) => void): Tabs<Message> => ({
  tell: () => undefined,
  whenLeading: (lead) => lead(),
  close: () => undefined,
});
