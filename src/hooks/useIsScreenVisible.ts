import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useServices } from '../context/ServicesContext';

/** False while another screen covers this one, and while the app is in the background. */
export function useIsScreenVisible(): boolean {
  const { lifecycle } = useServices();
  const isFocused = useIsFocused();
  const [isForeground, setIsForeground] = useState(true);
  useEffect(() => lifecycle.addForegroundListener(setIsForeground), [lifecycle]);
  return isFocused && isForeground;
}
