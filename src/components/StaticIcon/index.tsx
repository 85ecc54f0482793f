import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';

interface StaticIconProps {
  icon: LucideIcon;
  color: string;
  size: number;
  strokeWidth?: number;
}

/** An icon that skips its parent's renders. Its SVG costs more to render than the control around it. */
export const StaticIcon = memo(function StaticIconContent({
  icon: Icon,
  ...iconProps
}: StaticIconProps): ReactNode {
  return <Icon {...iconProps} />;
});
