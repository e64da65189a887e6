const MIN_SWIPE_DISTANCE = 56;
/** A release at speed counts as if the finger had kept moving for this long. */
const PROJECTION_SECONDS = 0.1;

export type SwipeDirection = 'up' | 'down' | 'left' | 'right';

interface PanRelease {
  translationX: number;
  translationY: number;
  velocityX: number;
  velocityY: number;
}

/** Returns the direction along the dominant axis, or null for a drag too short to be a swipe. */
export function getSwipeDirection(release: PanRelease): SwipeDirection | null {
  const distanceX = release.translationX + release.velocityX * PROJECTION_SECONDS;
  const distanceY = release.translationY + release.velocityY * PROJECTION_SECONDS;
  if (Math.max(Math.abs(distanceX), Math.abs(distanceY)) < MIN_SWIPE_DISTANCE) {
    return null;
  }
  if (Math.abs(distanceX) > Math.abs(distanceY)) {
    return distanceX > 0 ? 'right' : 'left';
  }
  return distanceY > 0 ? 'down' : 'up';
}
