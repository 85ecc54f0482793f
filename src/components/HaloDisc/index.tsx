import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii } from '../../theme';

interface HaloDiscProps {
  /** Of the disc alone, in dp. */
  diameter: number;
  haloWidth: number;
  children: ReactNode;
}

/** A light disc in a halo, which holds the main picture of a screen. */
export function HaloDisc({
  diameter,
  haloWidth,
  children,
}: HaloDiscProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.halo, { padding: haloWidth }]}>
      <View style={[styles.disc, { width: diameter, height: diameter }]}>
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  halo: { backgroundColor: colors.halo, borderRadius: radii.round },
  disc: {
    alignItems: 'center',
    backgroundColor: colors.tileBadge,
    borderRadius: radii.round,
    boxShadow: colors.cardShadow,
    justifyContent: 'center',
  },
}));
