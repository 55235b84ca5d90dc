import { addClosedJob } from '../../test/jobBuilders';
import { addSystem, createTestContext } from '../../test/testContext';
import { shareRefrigerantTotals } from './shareRefrigerantTotals';

async function exportTotals(profile, movements) {
  const context = await createTestContext(profile);
  const systemId = await addSystem(context);
  await addClosedJob(context, systemId, { movements });
  await addClosedJob(context, systemId, { doneDate: '2028-01-01', movements });
  const shareFile = jest.spyOn(context.device.sharing, 'shareFile');
  await shareRefrigerantTotals(context, 2027);
  const [file] = shareFile.mock.calls[0];
  return { ...file, lines: (await context.device.fileStore.readText(file.path)).split('\r\n') };
}

test('a free user exports the totals of a year', async () => {
  const { path, mimeType, lines } = await exportTotals({}, [
    { quantityKg: '1.5' },
    { quantityKg: '0.5', origin: 'reclaimed' },
    { quantityKg: '3', direction: 'recovered' },
  ]);
  expect(path).toMatch(/\/Refrigerant totals 2027\.csv$/);
  expect(mimeType).toBe('text/csv');
  expect(lines[1]).toBe('2027,R-404A,2,1.5,0,0.5,3,7.843');
});

test('masses are in the unit that the header names', async () => {
  const { lines } = await exportTotals({ massUnit: 'lb' }, [{ quantityKg: '0.90718474' }]);
  expect(lines[0]).toContain('Added (lb)');
  expect(lines[1]).toMatch(/^2027,R-404A,2,2,/);
});

test('an unlisted refrigerant stays text and has no CO₂ equivalent', async () => {
  const { lines } = await exportTotals({}, [{ quantityKg: '1', refrigerantCode: '=A1' }]);
  expect(lines[1]).toBe("2027,'=A1,1,1,0,0,0,");
});
