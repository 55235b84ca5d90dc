/** Words that people put in their spreadsheets, in the six languages. Model-written. */
import type { Column } from './columns';

/** Headers besides the app's own column labels, the most specific first. */
export const HEADER_SYNONYMS: Record<Column, string> = {
  customerName:
    'customer name, client name, company name, company, ragione sociale, nome cliente, azienda, razón social, empresa, raison sociale, nom du client, société, entreprise, kundenname, firmenname, firma, nome do cliente, name, nome, nombre, nom',
  businessType:
    'industry, sector, attività, settore, actividad, activité, secteur, art des betriebs, atividade, ramo',
  address:
    'street address, street, via, calle, domicilio, rue, anschrift, straße, straße und hausnummer, endereço, rua',
  postcode: 'postal code, zip, zip code, cap, cp, plz, npa',
  town: 'city, comune, località, ciudad, localidad, commune, stadt, cidade, localité',
  phone:
    'phone number, telephone, tel, telefonnummer, mobile, cellulare, móvil, portable, mobil, telemóvel',
  email: 'email address, mail, correo, courriel, e-mail-adresse',
  openingHours: 'hours, orari, orario, horario, horaires',
  accessNotes:
    'access, notes, accesso, note, acceso, notas, observaciones, accès, remarques, zugang, notizen, bemerkung, bemerkungen, acesso, observações',
  contactName:
    'contact name, contact person, contact, contatto, referente, contacto, interlocuteur, kontakt, kontakt vor ort',
  contactPhone:
    'contact phone, contact number, telefono contatto, teléfono contacto, teléfono del contacto, téléphone contact, telefon kontakt, telefon des kontakts, telefone contacto',
  label:
    'system name, equipment, unit, label, apparecchiatura, macchina, equipo, équipement, appareil, gerät, anlagenname, sistema',
  brand:
    'make, manufacturer, produttore, costruttore, fabricante, fabricant, constructeur, marke, fabrikat',
  model: 'model number, modellnummer, typ',
  serial:
    'serial, serial no, s/n, numero di serie, nº de serie, nº serie, n° de série, n° série, seriennr',
  refrigerantCode: 'gas, refrigerant type, fluide, fluido, gaz',
  charge: 'refrigerant charge, kg, carica refrigerante, carga de refrigerante, kältemittelmenge',
  customGwp: 'global warming potential',
  hasLeakDetection:
    'leak detection, leak detector, rilevatore perdite, detector de fugas, détecteur de fuites, leckageerkennung',
  isHermeticallySealed: 'hermetic, ermetico, hermético, hermétique, hermetisch',
  isResidential: 'residential, residenziale, residencial, résidentiel, wohngebäude',
  warrantyUntil:
    'warranty, warranty end, garanzia, scadenza garanzia, garantía, garantie, fin de garantie, gewährleistung',
  code: 'part code, part number, part no, item code, item number, item no, article number, sku, codice articolo, cod art, cod, código artículo, referencia, référence, ref, code article, artikelnummer, artikelnr, art-nr, teilenummer, bestellnummer, code, codice, código',
  partName:
    'part name, item name, name, description, nome, descrizione, nombre, descripción, désignation, libellé, nom, bezeichnung, artikelbezeichnung, beschreibung, descrição, designação, product, item, articolo, artículo, article, artikel, artigo',
  barcode: 'ean, ean13, ean code, gtin, upc, codice ean, código ean, code ean, strichcode',
  unitPrice:
    'price, net price, list price, prezzo, prezzo netto, precio, pvp, prix, prix ht, prix unitaire ht, preis, nettopreis, listenpreis, vk, preço',
  currency: 'divisa, monnaie',
  qty: 'stock, on hand, quantity, qty, quantità, qtà, cantidad, quantité, qté, lagerbestand, menge, quantidade, qtd',
  minQty:
    'minimum, min, min stock, min qty, reorder level, minimo, stock min, stock mini, meldebestand',
};

export const YES_WORDS =
  'yes y true x 1 si s vero verdadero oui o vrai ja j wahr sim verdadeiro'.split(' ');
export const NO_WORDS = 'no n false 0 falso non faux nein falsch nao'.split(' ');
export const TOTAL_WORDS =
  'total totals subtotal grandtotal sum totale totaux summe gesamt gesamtsumme'.split(' ');
export const PIECE_WORDS = 'x pc pcs pz pezzi ud uds un pce pces st stk stuck kg m l'.split(' ');

export const KILOGRAMS_PER_MASS_WORD = new Map([
  ['kg', 1],
  ['g', 0.001],
  ['gr', 0.001],
  ['lb', 0.45359237],
  ['lbs', 0.45359237],
  ['oz', 0.028349523125],
]);
