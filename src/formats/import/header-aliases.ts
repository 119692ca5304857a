import { foldText } from '@/domain/text';

import { getAliasKey, indexAliases } from './aliases';
import type { ImportField } from './import-field';

const MAX_HEADER_LENGTH = 80;

// English first, then German, French, Spanish, Portuguese, Italian and Dutch.
const FIELDS_BY_ALIAS = indexAliases<ImportField>({
  fullName: `name, names, full name, display name, contact, contact person, client, customer, lead,
    who, person, prospect, first and last name, name and surname, kontakt, kunde, ansprechpartner, nom,
    nom complet, nombre, nombre completo, cliente, nome, nome completo, naam`,
  firstName: `first name, first, given name, forename, fname, vorname, prénom, voornaam`,
  lastName: `last name, last, family name, surname, lname, nachname, familienname, nom de famille,
    apellido, apellidos, sobrenome, cognome, achternaam`,
  company: `company, company name, company account, associated company, account, account name,
    organization, organization name, organisation, organisation name, org, business, business name,
    employer, firm, firma, unternehmen, société, entreprise, empresa, azienda, bedrijf`,
  phone: `phone, phones, phone number, phone no, telephone, telephone number, tel, tel no, mobile,
    mobile number, mobile no, mobile phone, mobile phone number, mob, cell, cell phone, cell number,
    contact number, contact no, whatsapp, whatsapp number, telefon, telefonnummer, handy, mobil,
    portable, teléfono, móvil, celular, telefone, cellulare, telefoon`,
  email: `email, emails, email address, email id, mail, e-mail-adresse, courriel, adresse e-mail,
    correo, correo electrónico`,
  source: `source, original source, where from, origin, channel, quelle, herkunft, fuente, origen, origem, bron`,
  category: `category, categories, group, groups, group membership, labels, segment, kategorie,
    catégorie, categoría`,
  priority: `priority, rating, temperature, priorität, priorité, prioridad, prioridade, priorità,
    prioriteit`,
  status: `status, stage, pipeline stage, statut, estado, stato`,
  estimatedValue: `value, estimated value, est value, potential value, amount, deal size, budget,
    worth, wert, betrag, valeur, montant, valor, importe, valore, waarde`,
  nextFollowUpAt: `next follow-up, next follow-up at, next follow-up date, follow-up, follow-up date,
    follow-up on, next contact, next contact date, next call, next action date, next activity date,
    callback, callback date, due, due date, date, appointment, termin, wiedervorlage, relance,
    seguimiento`,
  createdAt: `created, created at, created on, created date, created time, create date, creation date,
    date created, added, added on, date added, timestamp, submitted at, erstellt, erstellt am,
    date de création, fecha de creación`,
  notes: `notes, note, comments, comment, description, remarks, memo, notizen, notiz, bemerkung,
    bemerkungen, remarques, commentaire, notas, comentarios, observações, opmerkingen`,
});

// Words that leave the meaning of a header unchanged, as in "Person - Phone - Mobile" and
// "E-mail 1 - Value". "Phone 1 - Label" keeps its last word and so matches nothing.
const OWNER_PREFIX = /^(?:person|contact|client|customer|lead|deal|opportunity|your)/;
const CONTACT_KINDS = '(?:work|home|business|office|personal|primary|secondary|main|other|direct)';
const KIND_PREFIX = new RegExp(`^${CONTACT_KINDS}(?=phone|tel|mobile|email)`);
const KIND_SUFFIX = new RegExp(`^(phone|email)(?:${CONTACT_KINDS}|mobile|value)$`);
/** A unit or a remark, as in "Value (EUR)". */
const BRACKETED_TEXT = /\(.*\)|\[.*\]|\b(?:in )?(?:usd|eur|gbp)$/g;

/** Returns the field that `header` names, ignoring case, accents, spacing and numbering. */
export function findFieldByHeader(header: string): ImportField | undefined {
  if (header.length > MAX_HEADER_LENGTH) return undefined;
  const key = getAliasKey(foldText(header).trim().replace(BRACKETED_TEXT, '')).replace(/\d/, '');
  const bareKey = key.replace(OWNER_PREFIX, '').replace(KIND_PREFIX, '').replace(KIND_SUFFIX, '$1');
  return FIELDS_BY_ALIAS.get(key) ?? FIELDS_BY_ALIAS.get(bareKey);
}
