const HEADER = 'id;numero;rep;nom_voie;code_postal;nom_commune;lon;lat';

/** Each row is `numero;rep;nom_voie;code_postal;nom_commune;lon;lat`. */
export function buildAddressCsv(rows: string[]) {
  return Buffer.from([HEADER, ...rows.map((row, index) => `${index};${row}`)].join('\n'));
}
