import type { ReactNode } from 'react';
import { Image } from 'react-native';
import { getStockImageAsset } from '../../assets/stock';

interface IllustrationProps {
  /** A stock picture key, such as `ui_lock`. */
  imageKey: string;
  size: number;
}

/** A decorative stock picture. Unlike `Picture`, it needs no open database. */
export function Illustration({ imageKey, size }: IllustrationProps): ReactNode {
  const asset = getStockImageAsset(imageKey);
  return (
    asset !== null && (
      <Image
        aria-hidden
        source={asset}
        fadeDuration={0}
        style={{ width: size, height: size }}
      />
    )
  );
}
