import { sort } from 'd3-array';
import { useMemo, useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Problem } from '../../../domain/problem';
import { MAX_PASTED_CHARACTERS, MAX_SERIALS_AT_ONCE, parseSerialList } from '../../../domain/rollout/serialList';
import { countOf, formatNumber } from '../../../domain/units/numbers';
import { SerialRow, type SerialLine } from '../../components/rollout/SerialRow';
import { ScannerSheet } from '../../components/scanning/ScannerSheet';
import { Bar, PushedScreen } from '../../components/shell/Screen';
import { SubmitButton } from '../../components/shell/SubmitButton';
import { useCall } from '../../hooks/useCall';
import { useFleet } from '../../hooks/useFleet';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useScanner } from '../../hooks/useScanner';
import { useSubmit } from '../../hooks/useSubmit';
import { showDone } from '../../hooks/useToast';
import { Button } from '../../primitives/Button';
import { FormField } from '../../primitives/FormField';
import { Notice } from '../../primitives/Notice';
import { List } from '../../primitives/Scroll';
import { Column } from '../../primitives/Stack';
import { Text } from '../../primitives/Text';
import { ScanBarcodeIcon } from '../../theme/icons';
import { SPACE } from '../../theme/metrics';

const TOO_MANY = `Register at most ${formatNumber(MAX_SERIALS_AT_ONCE)} serials at once`;

export function RegisterTrackersScreen(): ReactNode {
  const call = useCall();
  const scanner = useScanner();
  const owned = new Set(useFleet().value?.trackers.map(({ serial }) => serial));
  const form = useForm({ defaultValues: { pasted: '' } });
  const pasted = useWatch({ control: form.control, name: 'pasted' });
  const tooLong = pasted.length > MAX_PASTED_CHARACTERS;
  const { serials, repeats, problems } = useMemo(() => parseSerialList(tooLong ? '' : pasted), [pasted, tooLong]);
  const tooMany = tooLong || serials.length > MAX_SERIALS_AT_ONCE;
  const [results, setResults] = useState<SerialLine[] | null>(null);
  const leave = useLeaveGuard(pasted.trim() !== '' && !results);

  const submission = useSubmit(form, async () => {
    if (tooMany || serials.length === 0)
      throw new Problem(tooMany ? TOO_MANY : 'Type, paste or scan a serial', 'pasted');
    setResults(sort(await call('registerTrackers', { serials }), ({ result }) => result !== 'taken'));
  });
  const addScanned = (serial: string): void => {
    form.setValue('pasted', `${form.getValues('pasted')}\n${serial}`.trim());
    showDone(`Scanned ${serial}`);
  };

  const skipped = problems.map(({ text, reason }): SerialLine => ({ serial: text, result: 'skipped', reason }));
  const preview = serials.map((serial): SerialLine => ({
    serial,
    result: owned.has(serial) ? 'already_yours' : 'new',
  }));
  const tally = results
    ? `${countOf(results.filter(({ result }) => result === 'registered').length, 'tracker')} registered`
    : [
        countOf(serials.length, 'serial'),
        repeats > 0 && countOf(repeats, 'repeat'),
        skipped.length > 0 && `${formatNumber(skipped.length)} skipped`,
      ]
        .filter(Boolean)
        .join(' · ');
  const header = (
    <Column gap="md" style={styles.header}>
      {!results && (
        <>
          <FormField
            control={form.control}
            name="pasted"
            label="Serials"
            multiline
            autoCapitalize="characters"
            autoCorrect={false}
            placeholder="Type them, or paste from a spreadsheet or mail"
            {...(tooMany && { error: TOO_MANY })}
          />
          <Button variant="outlined" icon={ScanBarcodeIcon} label="Scan labels" onPress={scanner.open} />
          <Notice text={scanner.failure} />
        </>
      )}
      {pasted !== '' && (
        <Text role="status" variant="section" tone="accent">
          {tally}
        </Text>
      )}
    </Column>
  );

  return (
    <PushedScreen title="Register trackers">
      <List
        data={[...skipped, ...(results ?? preview)]}
        ListHeaderComponent={header}
        renderItem={({ item }) => <SerialRow line={item} />}
      />
      <Bar footer>
        {results ? <Button label="Done" onPress={leave} /> : <SubmitButton label="Register" submission={submission} />}
      </Bar>
      {scanner.scanning && <ScannerSheet many onSerial={addScanned} onClose={scanner.close} />}
    </PushedScreen>
  );
}

const styles = StyleSheet.create({ header: { marginBottom: SPACE.md } });
