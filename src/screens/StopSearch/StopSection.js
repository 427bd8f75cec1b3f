import { StopResult } from './StopResult';
import { Card } from '../../components/Card';
import { SectionHeading } from '../../components/SectionHeading';

export function StopSection({ title, stops }) {
  if (stops.length === 0) return null;
  return (
    <>
      <SectionHeading>{title}</SectionHeading>
      <Card>
        {stops.map((stop) => (
          <StopResult key={stop.id} stop={stop} />
        ))}
      </Card>
    </>
  );
}
