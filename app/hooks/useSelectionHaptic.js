import { useServices } from '../context/ServicesContext';
import { useTheme } from '../context/ThemeContext';

/** Returns a function that plays the selection haptic, unless Reduce Motion is on. */
export function useSelectionHaptic() {
  const { playSelectionHaptic } = useServices();
  const { isMotionReduced } = useTheme();
  return () => {
    if (!isMotionReduced) playSelectionHaptic();
  };
}
