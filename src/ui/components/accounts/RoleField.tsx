import type { ReactNode } from 'react';
import { ROLE_LABELS, type Role } from '../../../domain/accounts/roles';
import { FieldFrame } from '../../primitives/FieldFrame';
import { Segments } from '../../primitives/Segments';

const RIGHTS: Record<Role, string> = {
  viewer: 'Sees trackers, alerts and reports. Changes nothing.',
  operator: 'Also runs shipments and trips, acknowledges alerts and decides on loads.',
  admin: 'Also manages users, trackers, keys and the webhook.',
};

export function RoleField({ value, onChange }: { value: Role; onChange: (role: Role) => void }): ReactNode {
  return (
    <FieldFrame label="Role" hint={RIGHTS[value]}>
      <Segments label="Role" options={ROLE_LABELS} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
