import { readFile } from 'node:fs/promises';
import { getCentroid } from './coordinates.ts';
import type { GazetteerEntry } from './gazetteer.ts';
import { createTown, type Town } from './town.ts';

type Commune = {
  code: string;
  nom: string;
  type: 'commune-actuelle' | 'commune-deleguee' | 'commune-associee' | 'arrondissement-municipal';
  zone?: string;
  departement: string;
  /** The code of the commune that a delegated or associated one is part of. */
  chefLieu?: string;
  population?: number;
  codesPostaux?: string[];
};

// An import would keep these 8 MB in the module cache.
async function readDataFile<Row>(fileName: string): Promise<Row[]> {
  const url = import.meta.resolve(`@etalab/decoupage-administratif/data/${fileName}`);
  return JSON.parse(await readFile(new URL(url), 'utf8'));
}

/** Returns every mainland commune. One missing from `entries` is placed by its neighbours. */
export async function buildFrenchTowns(entries: readonly GazetteerEntry[]): Promise<Town[]> {
  const allCommunes = await readDataFile<Commune>('communes.json');
  const departments = await readDataFile<{ code: string; nom: string }>('departements.json');
  const departmentNames = new Map(departments.map(({ code, nom }) => [code, nom]));
  const communes = allCommunes.filter(
    ({ type, zone }) => type === 'commune-actuelle' && zone === 'metro',
  );
  const formerCommunes = Map.groupBy(allCommunes, ({ chefLieu }) => chefLieu);

  const entriesByDepartment = Map.groupBy(entries, ({ adminCodes }) => adminCodes[1]);
  // The most populous entry of a commune comes last and overwrites its districts.
  const entryByCommuneCode = new Map(
    entries
      .toSorted((first, second) => first.population - second.population)
      .map((entry) => [entry.adminCodes[3], entry]),
  );
  const communesByPostalCode = Map.groupBy(communes, ({ codesPostaux }) => codesPostaux?.[0]);

  function estimatePosition({ codesPostaux, departement }: Commune) {
    const neighbours = (communesByPostalCode.get(codesPostaux?.[0]) ?? []).flatMap(
      ({ code }) => entryByCommuneCode.get(code) ?? [],
    );
    return getCentroid(
      neighbours.length > 0 ? neighbours : (entriesByDepartment.get(departement) ?? entries),
    );
  }

  return communes.map((commune) => {
    const entry = entryByCommuneCode.get(commune.code);
    const { lat, lng } = entry ?? estimatePosition(commune);
    const formerNames = (formerCommunes.get(commune.code) ?? []).map(({ nom }) => nom);
    return createTown({
      name: commune.nom,
      alternateNames: [...formerNames, ...(entry ? [entry.name, ...entry.alternateNames] : [])],
      province: departmentNames.get(commune.departement) ?? '',
      population: commune.population ?? 0,
      postalCodes: commune.codesPostaux ?? [],
      lat,
      lng,
      isPositionEstimated: !entry,
    });
  });
}
