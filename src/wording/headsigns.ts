import { facts } from './phrases';

/** Kinds of service that American buses show ahead of where they go. */
const SERVICE_KIND = /^(limited|select bus( service)?)(?= \S)/i;

/** "Limited Bay Ridge via 5 Av" is "Bay Ridge", with the detail "Limited · via 5 Av". */
export function splitHeadsign(headsign: string): { destination: string; detail: string } {
  const [kind = ''] = SERVICE_KIND.exec(headsign) ?? [];
  const [destination = '', ...vias] = headsign
    .slice(kind.length)
    .trim()
    .split(/,? via /i);
  return { destination, detail: facts(kind, vias.length > 0 && `via ${vias.join(', ')}`) };
}
