import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

// Not randomUUID: browsers withhold it from plain HTTP, which a school's own network may use.
export const newId = (): string => v4({ random: getRandomValues(new Uint8Array(16)) });
