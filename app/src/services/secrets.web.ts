export const readSecret = async (name: string): Promise<string | null> => localStorage.getItem(name);

export async function writeSecret(name: string, value: string | null): Promise<void> {
  if (value === null) localStorage.removeItem(name);
  else localStorage.setItem(name, value);
}

export function onSecretChange(name: string, listener: () => void): () => void {
  const filtered = ({ key }: StorageEvent) => (key === name || key === null) && listener();
  addEventListener('storage', filtered);
  return () => removeEventListener('storage', filtered);
}
