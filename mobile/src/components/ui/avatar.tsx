import { Circle } from './circle';
import { Illustration } from './illustration';
import { RemoteImage } from './remote-image';
import { Text } from './text';

interface AvatarProps {
  name: string;
  photoUrl?: string | null;
  size?: number;
  /** Replaces the initial of `name` when there is no photo. */
  illustration?: number;
}

export function Avatar({ name, photoUrl, size = 36, illustration }: AvatarProps) {
  const [initial = ''] = name.trim().toUpperCase();
  const placeholder =
    illustration === undefined ? (
      <Text
        weight="bold"
        color="primary"
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.6 }}
      >
        {initial}
      </Text>
    ) : (
      <Illustration source={illustration} size={size} />
    );
  return (
    <Circle size={size}>
      {photoUrl ? (
        <RemoteImage url={photoUrl} fallback={placeholder} style={{ width: size, height: size }} />
      ) : (
        placeholder
      )}
    </Circle>
  );
}
