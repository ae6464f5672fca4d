import { Image, type ImageProps } from 'expo-image';
import type { Photo } from '@/api/generated';
import { MOTION_DURATION_MS } from '@/design/tokens';
import { useServices } from '@/platform/services';

interface RemotePhotoProps extends Pick<ImageProps, 'style'> {
  photo: Photo;
  isThumbnail?: boolean;
  /** Empty for a photo beside the name that it shows. */
  label?: string;
}

export function RemotePhoto({ photo, isThumbnail, label = '', style }: RemotePhotoProps) {
  const { apiUrl } = useServices();
  const path = isThumbnail ? photo.thumbnailUrl : photo.url;
  // The signature in the query changes daily; the image does not.
  const [cacheKey] = path.split('?');
  return (
    <Image
      source={{ uri: apiUrl + path, cacheKey }}
      recyclingKey={photo.key}
      cachePolicy="memory-disk"
      transition={MOTION_DURATION_MS}
      accessible={label !== ''}
      accessibilityLabel={label}
      style={style}
    />
  );
}
