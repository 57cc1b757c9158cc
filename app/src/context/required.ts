import { useContext, type Context } from 'react';

export function useRequired<T>(context: Context<T | null>): T {
  const value = useContext(context);
  if (value === null) throw new Error('This part of the app is outside its provider');
  return value;
}
