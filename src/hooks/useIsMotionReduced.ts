import { useMotionStore } from '../store/motionStore';
import { useCurrentProfile } from './queries/profileQueries';

/** True when the current child's setting or the system's asks for less motion. */
export function useIsMotionReduced(): boolean {
  const { isMotionReduced } = useCurrentProfile();
  const isReducedBySystem = useMotionStore(state => state.isReducedBySystem);
  return isMotionReduced || isReducedBySystem;
}
