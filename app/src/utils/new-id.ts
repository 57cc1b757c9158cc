import { getRandomValues } from 'expo-crypto';
import { v7 } from 'uuid';

export const newId = (): string => v7({ random: getRandomValues(new Uint8Array(16)) });
