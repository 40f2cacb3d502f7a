import { useEvent } from 'expo';
import { useIsFocused } from 'expo-router';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { OFFLINE_MESSAGE, useIsOnline } from '@/platform/connectivity';
import { Notice } from '@/ui/notice';
import { createStyleHook, radius } from '@/ui/theme';

const useStyles = createStyleHook((palette) => ({
  frame: {
    aspectRatio: 16 / 9,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: palette.selected,
  },
  video: { width: '100%', height: '100%' },
}));

function PlaybackAttempt({ url, onRetry }: { url: string; onRetry: () => void }): ReactNode {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const player = useVideoPlayer(url);
  const { status } = useEvent(player, 'statusChange', { status: player.status });

  // A covered screen stays mounted on the stack, and would keep playing.
  useEffect(() => {
    if (!isFocused) player.pause();
  }, [isFocused, player]);

  if (status === 'error') {
    const message = isOnline
      ? 'This video didn’t load.'
      : `${OFFLINE_MESSAGE} Videos need a connection.`;
    return (
      <Notice tone="caution" message={message} action={{ label: 'Retry', onPress: onRetry }} />
    );
  }
  return (
    <View style={styles.frame}>
      <VideoView
        player={player}
        contentFit="contain"
        fullscreenOptions={{ enable: true }}
        playsInline
        style={styles.video}
      />
    </View>
  );
}

export function VideoPlayer({ url }: { url: string }): ReactNode {
  const [retryCount, setRetryCount] = useState(0);
  return (
    <PlaybackAttempt
      key={`${url} ${retryCount}`}
      url={url}
      onRetry={() => setRetryCount(retryCount + 1)}
    />
  );
}
