/** The pages of the demo manuals. The products and their figures are fictional. */
import { type DrawnPage, drawText, type PageContent } from './manualPdf';

const CIRCUITS = [
  ['B1', 'Low pressure switch', 'K1', 'Contactor'],
  ['K1', 'Contactor', 'M1', 'Compressor'],
  ['B2', 'High pressure switch', 'M2', 'Condenser fan'],
  ['B3', 'Room thermostat', 'Y1', 'Solenoid valve'],
  ['K2', 'Defrost relay', 'R1', 'Defrost heater'],
] as const;

/** A ladder diagram: each rung has a contact and a load between the two supply rails. */
function drawWiringDiagram(page: DrawnPage) {
  page.operators.push('1.5 w 70 660 m 70 130 l 525 660 m 525 130 l S');
  drawText(page, 'L', [65, 668], '/Bold 15');
  drawText(page, 'N', [520, 668], '/Bold 15');
  CIRCUITS.forEach(([contact, contactName, load, loadName], index) => {
    const y = 600 - index * 105;
    page.operators.push(
      `70 ${y} m 180 ${y} l 222 ${y + 18} l 225 ${y} m 380 ${y} l 440 ${y} m 525 ${y} l S`,
      `380 ${y - 18} 60 36 re S 67 ${y - 3} 6 6 re 522 ${y - 3} 6 6 re f`,
    );
    drawText(page, contact, [190, y + 26], '/Bold 14');
    drawText(page, contactName, [150, y - 22], '/Regular 12');
    drawText(page, load, [400, y - 5], '/Bold 14');
    drawText(page, loadName, [375, y - 36], '/Regular 12');
  });
}

export const CONDENSING_UNIT_PAGES: PageContent[] = [
  {
    heading: 'Technical data',
    lines: ['Air-cooled condensing unit for cold rooms, approved for R-448A and R-404A.'],
    table: {
      columnOffsets: [0, 260],
      rows: [
        ['Item', 'Value'],
        ['Cooling capacity at -10 °C', '4.8 kW'],
        ['Power supply', '400 V, 3 phases, 50 Hz'],
        ['Maximum operating current', '9.6 A'],
        ['Receiver volume', '7.5 litres'],
        ['Oil charge', '1.4 litres, POE 32'],
        ['High pressure cut-out', '27.5 bar'],
        ['Low pressure cut-out', '0.8 bar'],
      ],
    },
  },
  {
    heading: 'Commissioning',
    lines: [
      '1. Pressure test the system with dry nitrogen and check every joint.',
      '2. Evacuate from both sides, and confirm that the vacuum holds.',
      '3. Energise the crankcase heater 12 hours before the first start.',
      '4. Charge liquid refrigerant into the receiver, by weight.',
      '5. Start the compressor and check its direction of rotation.',
      '6. Set the expansion valve for 6 to 8 K of superheat.',
      '7. Check the oil level in the sight glass after two hours.',
    ],
  },
  {
    heading: 'Fault codes',
    lines: ['The display alternates between the code and the room temperature.'],
    table: {
      columnOffsets: [0, 60, 260],
      rows: [
        ['Code', 'Meaning', 'What to check'],
        ['E01', 'Room probe fault', 'Probe cable and terminals'],
        ['E02', 'Evaporator probe fault', 'Probe position and resistance'],
        ['E03', 'Low pressure switch open', 'Charge, filter drier, solenoid valve'],
        ['E04', 'High pressure switch open', 'Condenser coil and fan'],
        ['E05', 'Discharge temperature high', 'Superheat and suction pressure'],
        ['E06', 'Compressor overload', 'Supply voltage and current'],
        ['E07', 'Phase missing or reversed', 'Isolator and contactor'],
        ['E08', 'Defrost timed out', 'Heater and drain'],
      ],
    },
  },
  {
    heading: 'Wiring diagram',
    lines: ['Isolate the supply before you open the control panel.'],
    draw: drawWiringDiagram,
  },
  {
    heading: 'Spare parts',
    lines: ['Quote the serial number from the nameplate with every order.'],
    table: {
      columnOffsets: [0, 160],
      rows: [
        ['Part number', 'Description'],
        ['240-1180', 'Scroll compressor'],
        ['240-2216', 'Condenser fan motor'],
        ['240-3051', 'High pressure switch'],
        ['240-3052', 'Low pressure switch'],
        ['240-4083', 'Filter drier'],
      ],
    },
  },
];

export const CHILLER_PAGES: PageContent[] = [
  {
    heading: 'Inbetriebnahme',
    lines: [
      'Der Kaltwassersatz ist ab Werk mit dem Kältemittel R513A gefüllt.',
      'Die Kurbelgehäuseheizung acht Stunden vor dem Start einschalten.',
      'Den Wasserkreis entlüften und den Strömungswächter prüfen.',
      'Die Sauggasüberhitzung bei Volllast auf 5 bis 7 K einstellen.',
      'Den Ölstand nach einer Betriebsstunde kontrollieren.',
    ],
  },
  {
    heading: 'Störungsmeldungen',
    table: {
      columnOffsets: [0, 70, 290],
      rows: [
        ['Code', 'Bedeutung', 'Abhilfe'],
        ['E-01', 'Kein Wasserdurchfluss', 'Pumpe und Filter prüfen'],
        ['E-02', 'Frostschutz ausgelöst', 'Glykolanteil messen'],
        ['E-04', 'Hochdruckschalter offen', 'Verflüssiger reinigen'],
        ['E-11', 'Überhitzung zu niedrig', 'Expansionsventil prüfen'],
      ],
    },
  },
];

export const CABINET_PAGES: PageContent[] = [
  {
    heading: 'Controller parameters',
    lines: ['Hold SET for five seconds to open the parameter list.'],
    table: {
      columnOffsets: [0, 70, 360],
      rows: [
        ['Code', 'Parameter', 'Default'],
        ['St', 'Set point', '2 °C'],
        ['d1', 'Interval between defrosts', '6 h'],
        ['d2', 'Defrost end temperature', '8 °C'],
        ['P3', 'Superheat set point', '7 K'],
        ['A1', 'High temperature alarm delay', '45 min'],
      ],
    },
  },
  {
    heading: 'Alarms',
    table: {
      columnOffsets: [0, 70, 290],
      rows: [
        ['Code', 'Meaning', 'What to check'],
        ['E1', 'Air probe fault', 'Probe and connector'],
        ['E4', 'Pressure transducer fault', 'Transducer supply'],
        ['HI', 'Cabinet too warm', 'Air curtain, fans and loading'],
      ],
    },
  },
];
