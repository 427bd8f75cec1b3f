import { View } from 'react-native';

// Paper's ProgressBar animates even with Reduce Motion on.
export function ProgressBar({ label, fraction, style, fillStyle }) {
  const percentage = Math.round(100 * fraction);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={style}>
      <View style={[fillStyle, { width: `${percentage}%` }]} />
    </View>
  );
}
