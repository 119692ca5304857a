import type { Lead } from '@/domain/lead';
import { foldText } from '@/domain/text';

import type { Random } from './random';

export type ContactDetails = Pick<Lead, 'firstName' | 'lastName' | 'company' | 'phone' | 'email'>;

/** Space-separated first names and last names, one pair for each language or region. */
const NAME_GROUPS = [
  ['Oliver Amelia Harry Isla George Freya Jack Poppy', 'Bennett Hughes Clarke Ashworth Pryce Lowe'],
  ['Grace Daniel Ruth Callum Megan Owen Holly Ben', 'Foster Reid Sutton Hale-Morgan Webb Kerr'],
  ['Siobhán Seán Niamh Ciarán Aoife Pádraig', "O'Connor Byrne Gallagher McAuliffe Doyle"],
  ['Łukasz Małgorzata Paweł Zofia Michał Agnieszka', 'Nowak Wójcik Król Mazur Woźniak Zając'],
  ['José Lucía Andrés Inés Raúl Begoña', 'García Muñoz Fernández Ibáñez Peña Ortega'],
  ['Chloé François Hélène Benoît Anaïs Noël', 'Lefèvre Dubois Moreau Bélanger Girard'],
  ['Jürgen Anke Lukas Käthe Björn Lena', 'Müller Weiß Schröder Köhler Brandt'],
  ['Søren Åsa Ingrid Mikkel Sigríður Linnéa', 'Jørgensen Bergström Mäkinen Dahl Østby'],
  ['João Inês Conceição Tiago Luísa', 'Gonçalves Araújo Simões Brandão Pereira'],
  ['Đức Hương Thảo Minh Tuấn', 'Nguyễn Trần Phạm Lê Võ'],
  ['Çağla Emre Gökhan Özge Şule', 'Yılmaz Şahin Çelik Öztürk Aydın'],
  ['Chidi Amara Kofi Ngozi Tunde Abena', 'Mensah Adeyemi Eze Boateng Balogun'],
  ['Arjun Ananya Rohan Meera Imran Farah', 'Patel Iyer Chowdhury Singh Qureshi'],
  ['Wei Mei Yuki Kenji Ji-woo Min-jun', 'Chen Tanaka Park Wong Kim'],
  ['Omar Layla Yusuf Nour Karim', 'Haddad Al-Sayed Nasser Khalil Mansour'],
] as const;

const NON_LATIN_NAMES = [
  ['Ελένη', 'Παπαδοπούλου'],
  ['Νίκος', 'Γεωργίου'],
  ['Олена', 'Коваленко'],
  ['Дмитрий', 'Соколов'],
  ['美咲', '高橋'],
  ['ليلى', 'حداد'],
] as const;

const COMPANY_PREFIXES = (
  'Ashgrove Beacon Bramble Copperfield Fairway Foxglove Greystone Harbour Hawthorn Highgate ' +
  'Juniper Kestrel Larkspur Linden Marlow Millbrook Northgate Orchard Pennine Quayside Redwing ' +
  'Riverside Rowan Saltmarsh Silverdale Thistle Westbury Willow'
).split(' ');

const COMPANY_SUFFIXES = (
  'Architects Bakery Builders Café Consulting Dental Design Estates Fitness Florists Holdings ' +
  'Interiors Joinery Lettings Logistics Ltd Media Motors Partners Print Vets'
).split(' ');

/** Ofcom reserves these ranges for drama. Each takes three more digits. */
const MOBILE_PREFIXES = ['07700 900', '07700 900', '+44 7700 900'];
const LANDLINE_PREFIXES = [
  '020 7946 0',
  '+44 20 7946 0',
  '029 2018 0',
  '01632 960',
  ...['0113', '0114', '0115', '0116', '0117', '0118', '0121', '0131', '0141', '0151', '0161'].map(
    (areaCode) => `${areaCode} 496 0`,
  ),
];

function drawName(random: Random): readonly [string, string] {
  if (random.drawBoolean(0.02)) return random.drawItem(NON_LATIN_NAMES);
  const [firstNames, lastNames] = random.drawItem(NAME_GROUPS);
  return [random.drawItem(firstNames.split(' ')), random.drawItem(lastNames.split(' '))];
}

function createSlug(text: string): string {
  return foldText(text).replace(/[^a-z]/g, '');
}

/** Any 1,000 consecutive values of `leadIndex` give distinct numbers. */
function createPhone(random: Random, leadIndex: number): string {
  const prefix = random.drawItem(random.drawBoolean(0.6) ? MOBILE_PREFIXES : LANDLINE_PREFIXES);
  return prefix + String((123 + leadIndex * 379) % 1000).padStart(3, '0');
}

export function createContactDetails(random: Random, leadIndex: number): ContactDetails {
  const [firstName, lastName] = drawName(random);
  const company = `${random.drawItem(COMPANY_PREFIXES)} ${random.drawItem(COMPANY_SUFFIXES)}`;
  const phone = random.drawBoolean(0.93) ? createPhone(random, leadIndex) : undefined;
  const companyDomain = `${createSlug(company)}.example`;
  if (random.drawBoolean(0.04)) {
    return { firstName: '', company, phone, email: `office@${companyDomain}` };
  }
  const mailbox = createSlug(firstName) || 'hello';
  if (random.drawBoolean(0.25)) {
    const email = `${mailbox}.${createSlug(lastName)}${random.drawInteger(1, 99)}@example.com`;
    return { firstName, lastName, phone, email };
  }
  const email = random.drawBoolean(0.88) ? `${mailbox}@${companyDomain}` : undefined;
  return { firstName, lastName, company, phone, email };
}
