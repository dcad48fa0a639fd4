import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** The id of whatever a form creates. Sending the form again then makes no duplicate. */
export const useNewId = (): string => useState(randomUUID)[0];
