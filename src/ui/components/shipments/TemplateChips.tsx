import { sort } from 'd3-array';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { draftOf } from '../../../domain/shipments/draft';
import { containsWords, foldText, wordsOf } from '../../../domain/text/search';
import { useTemplates } from '../../hooks/useTemplates';
import { Chip, ChipRow } from '../../primitives/Chip';
import { Section } from '../../primitives/Section';
import { BookmarkIcon } from '../../theme/icons';
import { fillIn, type FormPart } from './useShipmentForm';

const MOST_SHOWN = 20;

/** Those that match the name being typed come first, which is how one is found among many. */
export function TemplateChips({ form, unit }: FormPart): ReactNode {
  const { templates } = useTemplates();
  const words = wordsOf(useWatch({ control: form.control, name: 'name' }));
  if (templates.length === 0) return null;
  return (
    <Section title="Start from a template">
      <ChipRow>
        {sort(templates, ({ shipment }) => !containsWords(foldText(shipment.name), words))
          .slice(0, MOST_SHOWN)
          .map(({ id, shipment }) => (
            <Chip
              key={id}
              icon={BookmarkIcon}
              label={shipment.name}
              onPress={() => fillIn(form, { ...draftOf(shipment, unit), reference: form.getValues('reference') })}
            />
          ))}
      </ChipRow>
    </Section>
  );
}
