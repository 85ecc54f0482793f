import type { ReactNode } from 'react';
import { Image } from 'react-native';

export function BirdLogo({ size }: { size: number }): ReactNode {
  return (
    <Image
      aria-hidden
      source={require('../../assets/brand/bird.png')}
      fadeDuration={0}
      style={{ width: size, height: size }}
    />
  );
}
