import { addDays, type Day } from '@tasmee/rules';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useToday } from './data/useToday';

const isDay = (text = '') =>
  /^20[0-6]\d-\d\d-\d\d$/.test(text) && !isNaN(Date.parse(text)) && addDays(text, 0) === text;

/** The day that the address names, or else today as the form opened: midnight does not move it. */
export function useFormDay(): Day {
  const { date } = useLocalSearchParams<{ date?: string }>();
  const [opened] = useState(useToday());
  return date && isDay(date) ? date : opened;
}
