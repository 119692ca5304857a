import type { Lead } from '@/domain/lead';
import { createLeadFormSchema, getLeadFormValues, type LeadFormValues } from '@/domain/lead-form';
import { buildLead } from '@test/support/builders';

const LABELS = { sources: [{ id: 'web', name: 'Website' }], categories: [] };

function parseForm(typedValues: Partial<LeadFormValues>, lead?: Lead) {
  const initialValues = getLeadFormValues(lead, LABELS, '.');
  return createLeadFormSchema(initialValues, '.').safeParse({ ...initialValues, ...typedValues });
}

function getErrors(typedValues: Partial<LeadFormValues>, lead?: Lead): Record<string, string> {
  const issues = parseForm(typedValues, lead).error?.issues ?? [];
  return Object.fromEntries(issues.map((issue) => [issue.path.join('.'), issue.message]));
}

describe('a new lead', () => {
  test.each([{ firstName: 'Mara' }, { company: 'Birch Ltd' }])('accepts %j alone', (values) => {
    expect(parseForm(values).data).toStrictEqual(values);
  });

  test.each([{}, { lastName: 'Lindqvist' }, { firstName: ' \u200b' }])('rejects %j', (values) => {
    expect(getErrors(values)).toEqual({ firstName: 'Enter a first name or a company' });
  });

  test('reports every invalid field at once', () => {
    const errors = getErrors({ phone: '12', email: 'mara@birch', estimatedValue: 'many' });

    expect(Object.keys(errors).sort()).toEqual(['email', 'estimatedValue', 'firstName', 'phone']);
  });

  test('drops invisible characters', () => {
    const values = { firstName: '\u200bMara ', phone: '\u202a07700 900123\u202c' };

    expect(parseForm(values).data).toEqual({ firstName: 'Mara', phone: '07700 900123' });
  });

  test.each([
    ['-5', 'Enter 0 or more'],
    ['1,12', 'Enter a number like 1250.50'],
    ['1000000000', 'Enter 999999999.99 or less'],
  ])('explains why the value %s is invalid', (estimatedValue, expectedMessage) => {
    expect(getErrors({ firstName: 'Mara', estimatedValue })).toEqual({
      estimatedValue: expectedMessage,
    });
  });

  test('keeps a value of zero', () => {
    expect(parseForm({ firstName: 'Mara', estimatedValue: '0' }).data?.estimatedValue).toBe(0);
  });

  test.each([
    ['company', 200],
    ['sourceName', 40],
  ])('limits %s to %d characters', (name, maxLength) => {
    expect(getErrors({ firstName: 'Mara', [name]: 'a'.repeat(maxLength + 1) })).toEqual({
      [name]: `1 character too long. The limit is ${maxLength}.`,
    });
  });
});

describe('an existing lead', () => {
  test('outputs the changed fields only', () => {
    const lead = buildLead({ company: 'Birch  Ltd', estimatedValue: 12.345, sourceId: 'web' });

    expect(parseForm({ priority: 'high' }, lead).data).toStrictEqual({ priority: 'high' });
  });

  test('does not validate an unchanged field', () => {
    const lead = buildLead({ phone: 'ask reception' });

    expect(getErrors({ lastName: 'Lindqvist' }, lead)).toEqual({});
  });

  test('outputs undefined for a cleared field', () => {
    const lead = buildLead({ company: 'Birch Ltd', estimatedValue: 5000, sourceId: 'web' });

    const { data } = parseForm({ company: '', estimatedValue: '', sourceName: '' }, lead);

    expect(data).toStrictEqual({
      company: undefined,
      estimatedValue: undefined,
      sourceName: undefined,
    });
  });

  test('rejects clearing the only name', () => {
    const lead = buildLead({ firstName: '', company: 'Birch Ltd' });

    expect(getErrors({ company: '' }, lead)).toEqual({
      firstName: 'Enter a first name or a company',
    });
  });

  test('shows the value with the decimal separator of the phone', () => {
    const values = getLeadFormValues(buildLead({ estimatedValue: 1250.5 }), LABELS, ',');

    expect(values.estimatedValue).toBe('1250,50');
  });
});
