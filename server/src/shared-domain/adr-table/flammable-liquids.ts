const HIGH_PRESSURE = {
  es: 'presión de vapor a 50 °C superior a 110 kPa',
  en: 'vapour pressure at 50 °C more than 110 kPa',
};
const LOW_PRESSURE = {
  es: 'presión de vapor a 50 °C inferior o igual a 110 kPa',
  en: 'vapour pressure at 50 °C not more than 110 kPa',
};
const VISCOUS = {
  es: 'viscoso según 2.2.3.1.4, punto de inflamación inferior a 23 °C',
  en: 'viscous according to 2.2.3.1.4, flash-point below 23 °C',
};

/** Packing group II, which special provision 640 splits by vapour pressure, and group III. */
const createGroupsTwoAndThree = (provision = '') => `
  3 F1 II 3 D/E 2 ${provision} 640C | ${HIGH_PRESSURE.es} = ${HIGH_PRESSURE.en}
  3 F1 II 3 D/E 2 ${provision} 640D | ${LOW_PRESSURE.es} = ${LOW_PRESSURE.en}
  3 F1 III 3 D/E 3 ${provision}`;

const createViscousVariants = (provision = '') => `
  3 F1 III 3 E 3 ${provision} | ${VISCOUS.es}, ${HIGH_PRESSURE.es} = ${VISCOUS.en}, ${HIGH_PRESSURE.en}
  3 F1 III 3 E 3 ${provision} | ${VISCOUS.es}, ${LOW_PRESSURE.es} = ${VISCOUS.en}, ${LOW_PRESSURE.en}`;

export const flammableLiquids = `
UN1089 ACETALDEHÍDO = ACETALDEHYDE
  3 F1 I 3 D/E 1
UN1090 ACETONA = ACETONE
  3 F1 II 3 D/E 2
UN1093 ACRILONITRILO ESTABILIZADO = ACRYLONITRILE, STABILIZED
  3 FT1 I 3+6.1 C/E 1
UN1114 BENCENO = BENZENE
  3 F1 II 3 D/E 2
UN1120 BUTANOLES = BUTANOLS
  3 F1 II 3 D/E 2
  3 F1 III 3 D/E 3
UN1123 ACETATOS DE BUTILO = BUTYL ACETATES
  3 F1 II 3 D/E 2
  3 F1 III 3 D/E 3
UN1133 ADHESIVOS = ADHESIVES
  keywords cola pegamento glue
  3 F1 I 3 D/E 1
  ${createGroupsTwoAndThree()}
  ${createViscousVariants()}
UN1139 SOLUCIONES PARA REVESTIMIENTOS = COATING SOLUTION
  3 F1 I 3 D/E 1
  ${createGroupsTwoAndThree()}
  ${createViscousVariants()}
UN1145 CICLOHEXANO = CYCLOHEXANE
  3 F1 II 3 D/E 2
UN1155 ÉTER DIETÍLICO = DIETHYL ETHER
  or ÉTER ETÍLICO = ETHYL ETHER
  3 F1 I 3 D/E 1
UN1170 ETANOL = ETHANOL
  or ALCOHOL ETÍLICO = ETHYL ALCOHOL
  or ETANOL EN SOLUCIÓN = ETHANOL SOLUTION
  or ALCOHOL ETÍLICO EN SOLUCIÓN = ETHYL ALCOHOL SOLUTION
  keywords bioetanol gel hidroalcohólico
  3 F1 II 3 D/E 2
UN1170 ETANOL EN SOLUCIÓN = ETHANOL SOLUTION
  or ALCOHOL ETÍLICO EN SOLUCIÓN = ETHYL ALCOHOL SOLUTION
  3 F1 III 3 D/E 3
UN1173 ACETATO DE ETILO = ETHYL ACETATE
  3 F1 II 3 D/E 2
UN1175 ETILBENCENO = ETHYLBENZENE
  3 F1 II 3 D/E 2
UN1184 DICLORURO DE ETILENO = ETHYLENE DICHLORIDE
  3 FT1 II 3+6.1 D/E 2
UN1193 ETILMETILCETONA = ETHYL METHYL KETONE
  or METILETILCETONA = METHYL ETHYL KETONE
  keywords mek butanona
  3 F1 II 3 D/E 2
UN1197 EXTRACTOS LÍQUIDOS = EXTRACTS, LIQUID
  keywords aromas esencias flavouring
  ${createGroupsTwoAndThree()}
  ${createViscousVariants()}
UN1198 FORMALDEHÍDO EN SOLUCIÓN INFLAMABLE = FORMALDEHYDE SOLUTION, FLAMMABLE
  keywords formol
  3 FC III 3+8 D/E 3
UN1202 GASÓLEO = GAS OIL
  or COMBUSTIBLE PARA MOTORES DIÉSEL = DIESEL FUEL
  or ACEITE MINERAL PARA CALDEO LIGERO = HEATING OIL, LIGHT
  keywords gasoil gasoleo calefacción agrícola carburante hvo
  3 F1 III 3 D/E 3 640K | punto de inflamación no superior a 60 °C = flash-point not more than 60 °C
  3 F1 III 3 D/E 3 640L | conforme a la norma EN 590, o con el punto de inflamación que esta fija = complying with standard EN 590, or with the flash-point that it specifies
  3 F1 III 3 D/E 3 640M | punto de inflamación superior a 60 °C y no superior a 100 °C = flash-point more than 60 °C and not more than 100 °C
UN1203 GASOLINA = MOTOR SPIRIT
  keywords combustible para motores carburante sin plomo petrol gasoline
  3 F1 II 3 D/E 2
UN1206 HEPTANOS = HEPTANES
  3 F1 II 3 D/E 2
UN1208 HEXANOS = HEXANES
  3 F1 II 3 D/E 2
UN1210 TINTA DE IMPRENTA = PRINTING INK
  or MATERIALES RELACIONADOS CON LA TINTA DE IMPRENTA = PRINTING INK RELATED MATERIAL
  3 F1 I 3 D/E 1
  ${createGroupsTwoAndThree()}
  ${createViscousVariants()}
UN1212 ISOBUTANOL = ISOBUTANOL
  or ALCOHOL ISOBUTÍLICO = ISOBUTYL ALCOHOL
  3 F1 III 3 D/E 3
UN1213 ACETATO DE ISOBUTILO = ISOBUTYL ACETATE
  3 F1 II 3 D/E 2
UN1219 ISOPROPANOL = ISOPROPANOL
  or ALCOHOL ISOPROPÍLICO = ISOPROPYL ALCOHOL
  keywords ipa
  3 F1 II 3 D/E 2
UN1223 QUEROSENO = KEROSENE
  keywords keroseno parafina paraffin
  3 F1 III 3 D/E 3
UN1224 CETONAS LÍQUIDAS, N.E.P. = KETONES, LIQUID, N.O.S.
  ${createGroupsTwoAndThree('274')}
UN1230 METANOL = METHANOL
  keywords alcohol metílico
  3 FT1 II 3+6.1 D/E 2
UN1231 ACETATO DE METILO = METHYL ACETATE
  3 F1 II 3 D/E 2
UN1245 METILISOBUTILCETONA = METHYL ISOBUTYL KETONE
  keywords mibk
  3 F1 II 3 D/E 2
UN1247 METACRILATO DE METILO MONÓMERO ESTABILIZADO = METHYL METHACRYLATE MONOMER, STABILIZED
  3 F1 II 3 D/E 2
UN1263 PINTURA = PAINT
  or PRODUCTOS PARA PINTURA = PAINT RELATED MATERIAL
  keywords pinturas barniz barnices laca esmalte disolvente diluyente varnish lacquer thinner
  3 F1 I 3 D/E 1
  ${createGroupsTwoAndThree()}
  ${createViscousVariants()}
UN1266 PRODUCTOS DE PERFUMERÍA = PERFUMERY PRODUCTS
  keywords perfumes colonia
  ${createGroupsTwoAndThree()}
  ${createViscousVariants()}
UN1267 PETRÓLEO BRUTO = PETROLEUM CRUDE OIL
  keywords crudo
  3 F1 I 3 D/E 1
  ${createGroupsTwoAndThree()}
UN1268 DESTILADOS DE PETRÓLEO, N.E.P. = PETROLEUM DISTILLATES, N.O.S.
  or PRODUCTOS DE PETRÓLEO, N.E.P. = PETROLEUM PRODUCTS, N.O.S.
  keywords nafta naphtha
  3 F1 I 3 D/E 1
  ${createGroupsTwoAndThree()}
UN1274 n-PROPANOL = n-PROPANOL
  or ALCOHOL PROPÍLICO NORMAL = PROPYL ALCOHOL, NORMAL
  3 F1 II 3 D/E 2
  3 F1 III 3 D/E 3
UN1280 ÓXIDO DE PROPILENO = PROPYLENE OXIDE
  3 F1 I 3 D/E 1
UN1282 PIRIDINA = PYRIDINE
  3 F1 II 3 D/E 2
UN1293 TINTURAS MEDICINALES = TINCTURES, MEDICINAL
  3 F1 II 3 D/E 2
  3 F1 III 3 D/E 3
UN1294 TOLUENO = TOLUENE
  3 F1 II 3 D/E 2
UN1296 TRIETILAMINA = TRIETHYLAMINE
  3 FC II 3+8 D/E 2
UN1299 TREMENTINA = TURPENTINE
  keywords aguarrás
  3 F1 III 3 D/E 3
UN1300 SUCEDÁNEO DE TREMENTINA = TURPENTINE SUBSTITUTE
  keywords aguarrás white spirit
  3 F1 II 3 D/E 2
  3 F1 III 3 D/E 3
UN1301 ACETATO DE VINILO ESTABILIZADO = VINYL ACETATE, STABILIZED
  3 F1 II 3 D/E 2
UN1306 PRODUCTOS LÍQUIDOS PARA LA CONSERVACIÓN DE LA MADERA = WOOD PRESERVATIVES, LIQUID
  ${createGroupsTwoAndThree()}
  ${createViscousVariants()}
UN1307 XILENOS = XYLENES
  keywords xilol
  3 F1 II 3 D/E 2
  3 F1 III 3 D/E 3
UN1648 ACETONITRILO = ACETONITRILE
  3 F1 II 3 D/E 2
UN1863 COMBUSTIBLE PARA MOTORES DE TURBINA DE AVIACIÓN = FUEL, AVIATION, TURBINE ENGINE
  keywords jet a1 queroseno
  3 F1 I 3 D/E 1
  ${createGroupsTwoAndThree()}
UN1866 RESINA EN SOLUCIÓN = RESIN SOLUTION
  keywords poliéster
  3 F1 I 3 D/E 1
  ${createGroupsTwoAndThree()}
  ${createViscousVariants()}
UN1915 CICLOHEXANONA = CYCLOHEXANONE
  3 F1 III 3 D/E 3
UN1917 ACRILATO DE ETILO ESTABILIZADO = ETHYL ACRYLATE, STABILIZED
  3 F1 II 3 D/E 2
UN1987 ALCOHOLES, N.E.P. = ALCOHOLS, N.O.S.
  ${createGroupsTwoAndThree('274')}
UN1992 LÍQUIDO INFLAMABLE, TÓXICO, N.E.P. = FLAMMABLE LIQUID, TOXIC, N.O.S.
  3 FT1 I 3+6.1 C/E 1 274
  3 FT1 II 3+6.1 D/E 2 274
  3 FT1 III 3+6.1 D/E 3 274
UN1993 LÍQUIDO INFLAMABLE, N.E.P. = FLAMMABLE LIQUID, N.O.S.
  keywords disolventes solvents
  3 F1 I 3 D/E 1 274
  ${createGroupsTwoAndThree('274')}
  ${createViscousVariants('274')}
UN1999 ALQUITRANES LÍQUIDOS = TARS, LIQUID
  keywords asfalto betún fluidificado bitumen
  ${createGroupsTwoAndThree()}
  ${createViscousVariants()}
UN2055 ESTIRENO MONÓMERO ESTABILIZADO = STYRENE MONOMER, STABILIZED
  3 F1 III 3 D/E 3
UN2056 TETRAHIDROFURANO = TETRAHYDROFURAN
  keywords thf
  3 F1 II 3 D/E 2
UN2265 N,N-DIMETILFORMAMIDA = N,N-DIMETHYLFORMAMIDE
  keywords dmf
  3 F1 III 3 D/E 3
UN2319 HIDROCARBUROS TERPÉNICOS, N.E.P. = TERPENE HYDROCARBONS, N.O.S.
  3 F1 III 3 D/E 3
UN2348 ACRILATOS DE BUTILO ESTABILIZADOS = BUTYL ACRYLATES, STABILIZED
  3 F1 III 3 D/E 3
UN2398 METIL-terc-BUTILÉTER = METHYL tert-BUTYL ETHER
  keywords mtbe
  3 F1 II 3 D/E 2
UN2924 LÍQUIDO INFLAMABLE, CORROSIVO, N.E.P. = FLAMMABLE LIQUID, CORROSIVE, N.O.S.
  3 FC I 3+8 C/E 1 274
  3 FC II 3+8 D/E 2 274
  3 FC III 3+8 D/E 3 274
UN3065 BEBIDAS ALCOHÓLICAS = ALCOHOLIC BEVERAGES
  keywords licor aguardiente brandy whisky ron ginebra spirits
  3 F1 II 3 D/E 2 | con más del 70 % de alcohol en volumen = with more than 70% alcohol by volume
  3 F1 III 3 D/E 3 | con más del 24 % y hasta el 70 % de alcohol en volumen = with more than 24% but not more than 70% alcohol by volume
UN3092 1-METOXI-2-PROPANOL = 1-METHOXY-2-PROPANOL
  3 F1 III 3 D/E 3
UN3272 ÉSTERES, N.E.P. = ESTERS, N.O.S.
  3 F1 II 3 D/E 2 274
  3 F1 III 3 D/E 3 274
UN3286 LÍQUIDO INFLAMABLE, TÓXICO, CORROSIVO, N.E.P. = FLAMMABLE LIQUID, TOXIC, CORROSIVE, N.O.S.
  3 FTC I 3+6.1+8 C/E 1 274
  3 FTC II 3+6.1+8 D/E 2 274
UN3295 HIDROCARBUROS LÍQUIDOS, N.E.P. = HYDROCARBONS, LIQUID, N.O.S.
  3 F1 I 3 D/E 1
  ${createGroupsTwoAndThree()}
UN3469 PINTURA INFLAMABLE, CORROSIVA = PAINT, FLAMMABLE, CORROSIVE
  or PRODUCTOS PARA PINTURA INFLAMABLES, CORROSIVOS = PAINT RELATED MATERIAL, FLAMMABLE, CORROSIVE
  3 FC I 3+8 C/E 1
  3 FC II 3+8 D/E 2
  3 FC III 3+8 D/E 3
UN3475 MEZCLA DE ETANOL Y GASOLINA = ETHANOL AND GASOLINE MIXTURE
  keywords e85 petrol
  3 F1 II 3 D/E 2 | con más del 10 % de etanol = with more than 10% ethanol
`;
