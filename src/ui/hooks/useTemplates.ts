import { deleteTemplate, saveTemplate, templatesOfOrg } from '../../data/services/templates';
import type { ShipmentPlan } from '../../domain/shipments/shipment';
import type { Template } from '../../domain/shipments/template';
import { useLive } from './useLive';
import { useUser } from './useSession';

interface Templates {
  templates: Template[];
  own: Template[];
  save: (plan: ShipmentPlan, replacing?: Template) => Promise<void>;
  remove: (template: Template) => Promise<void>;
}

export function useTemplates(): Templates {
  const { member } = useUser();
  const templates = useLive(templatesOfOrg).value ?? [];
  return {
    templates,
    own: templates.filter(({ created_by }) => created_by === member.uid),
    save: (plan, replacing) => saveTemplate(member, plan, replacing?.id),
    remove: ({ id }) => deleteTemplate(member, id),
  };
}
