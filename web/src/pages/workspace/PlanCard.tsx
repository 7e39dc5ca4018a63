import {FileDown, Package, Users} from 'lucide-react';
import {Card} from '../../components/Card';
import {Identity, Thumbnail} from '../../components/Identity';
import {Pill} from '../../components/Pill';

const FEATURES = [
  {
    icon: Users,
    title: 'Your whole team',
    caption: 'No limit on members or outside crew.',
  },
  {
    icon: Package,
    title: 'All your gear',
    caption: 'No limit on items, kits or shoots.',
  },
  {
    icon: FileDown,
    title: 'Your data stays yours',
    caption: 'Export it whenever you like.',
  },
];

export function PlanCard() {
  return (
    <Card
      title="Plan"
      description="There is one plan, with every feature."
      action={<Pill tone="success">Free</Pill>}>
      {FEATURES.map(({icon: Icon, title, caption}) => (
        <Identity
          key={title}
          picture={
            <Thumbnail>
              <Icon />
            </Thumbnail>
          }
          title={title}
          caption={caption}
        />
      ))}
    </Card>
  );
}
