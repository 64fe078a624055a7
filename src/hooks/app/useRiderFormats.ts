import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import type { Formats } from '../../services/Formats';
import { riderFormats } from '../../storage/riderFormats';
import { useSetting } from '../saved/useSetting';

/** Screens get these through `useRegion().zone` and `useUnits()`. */
export function useRiderFormats(): Formats {
  const { readPhoneFormats } = useServices();
  const [hourCycle] = useSetting('hourCycle');
  const [units] = useSetting('units');
  const [phone, setPhone] = useState(readPhoneFormats);
  // The phone's settings can only change while the app is away.
  useEffect(() => focusManager.subscribe(() => setPhone(readPhoneFormats())), [readPhoneFormats]);
  return riderFormats({ hourCycle, units }, phone);
}
