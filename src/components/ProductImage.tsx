import Constants from 'expo-constants';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { defineStyles } from '../theme/defineStyles';
import { RADII } from '../theme/metrics';
import type { ProductType } from '../types/product';
import { formatUserAgent } from '../utils/formatUserAgent';
import { Icon } from './Icon';

interface Props {
  url: string | undefined;
  type: ProductType;
  size: number;
}

// The default headers name the phone's model on Android and the user's languages on iOS. Browsers set their own.
const REQUEST_HEADERS =
  Platform.OS === 'web'
    ? undefined
    : {
        'User-Agent': formatUserAgent(Constants.expoConfig?.version, Constants.expoConfig?.extra?.contact),
        'Accept-Language': '*',
      };

/** A decorative product photo, or an icon for `type` when `url` is missing or fails to load. */
export function ProductImage({ url, type, size }: Props): ReactElement {
  const styles = useStyles();
  const [failedUrl, setFailedUrl] = useState<string>();
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      {url !== undefined && url !== failedUrl ? (
        <Image
          source={{ uri: url, headers: REQUEST_HEADERS }}
          recyclingKey={url}
          accessibilityLabel=""
          contentFit="cover"
          onError={() => setFailedUrl(url)}
          style={styles.image}
        />
      ) : (
        <Icon name={type === 'food' ? 'nutrition-outline' : 'cube-outline'} size={size * 0.45} color="neutral" />
      )}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: palette.neutral.tint,
    borderRadius: RADII.image,
  },
  image: { width: '100%', height: '100%' },
}));
