import type { BusinessDetails } from '@/domain/profile';
import { describeCertificate } from '@/i18n/logbookTexts';

import { joinDetails, renderColumns, renderDetail } from './blocks';
import { embedImage, type Html, html, type HtmlContent } from './html';
import type { DocumentLocale } from './printableDocument';

export interface Signing {
  business: BusinessDetails;
  signaturePath: string | null;
  signerName: string;
  /** Printed in place of the signer's name if there is no signature. */
  unsignedText: string;
  /** Names what was signed, because the signature can be alone on the last page. */
  reference: string;
  statement?: string;
}

function renderParty(label: string, mark: HtmlContent, name: string, detail: string): Html {
  return html`<p class="label">${label}</p>
    <table>
      <tr>
        <td class="signature-box">${mark}</td>
      </tr>
    </table>
    <p class="signature-line"><strong>${name}</strong></p>
    ${renderDetail(detail)}`;
}

export function renderSignature(signing: Signing, { t }: DocumentLocale): Html {
  const { business, signaturePath, signerName, unsignedText, reference } = signing;
  const label = t('documents.signature.title');
  const technician = renderParty(
    t('documents.technician'),
    null,
    business.technicianName || business.businessName,
    joinDetails([
      business.technicianName && business.businessName,
      describeCertificate(business, t),
    ]),
  );
  const customer = signaturePath
    ? renderParty(
        label,
        embedImage({ path: signaturePath, kind: 'signature', label }),
        signerName,
        reference,
      )
    : renderParty(label, null, unsignedText, reference);
  return html`<section class="unbreakable">
    ${signing.statement && html`<p class="statement"><strong>${signing.statement}</strong></p>`}${renderColumns([technician, customer])}
  </section>`;
}
