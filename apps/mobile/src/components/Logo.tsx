import type { ReactNode } from 'react';
import { Image } from 'react-native';

/** A percent sign whose stroke points up. */
export function Logo({ size = 64 }: { size?: number }): ReactNode {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro bundles assets through `require`
  return (
    <Image aria-hidden source={require('../../assets/splash.png')} style={{ width: size, height: size }} />
  );
}
