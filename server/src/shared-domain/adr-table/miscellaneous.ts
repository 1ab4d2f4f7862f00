export const miscellaneous = `
UN1845 DIÓXIDO DE CARBONO SÓLIDO = CARBON DIOXIDE, SOLID
  keywords hielo seco dry ice
  9 M11 _ _ _ _
UN2211 POLÍMERO EN BOLITAS DILATABLES = POLYMERIC BEADS, EXPANDABLE
  keywords poliestireno expandible eps
  9 M3 III _ D/E 3 | que desprenden vapores inflamables = evolving flammable vapour
UN2212 ASBESTO ANFIBOL = ASBESTOS, AMPHIBOLE
  keywords amianto uralita fibrocemento
  9 M1 II 9 E 2 274 | amosita, tremolita, actinolita, antofilita, crocidolita = amosite, tremolite, actinolite, anthophyllite, crocidolite
UN2315 DIFENILOS POLICLORADOS LÍQUIDOS = POLYCHLORINATED BIPHENYLS, LIQUID
  keywords pcb piraleno transformadores
  9 M2 II 9 D/E 0
UN2590 ASBESTO CRISOTILO = ASBESTOS, CHRYSOTILE
  keywords amianto blanco uralita fibrocemento
  9 M1 III 9 E 3
UN2807 MATERIAL MAGNETIZADO = MAGNETIZED MATERIAL
  keywords imanes magnets
  9 M11 notSubject
UN2990 APARATOS DE SALVAMENTO AUTOINFLABLES = LIFE-SAVING APPLIANCES, SELF-INFLATING
  keywords balsas chalecos salvavidas
  9 M5 _ 9 E 3
UN3077 SUSTANCIA SÓLIDA PELIGROSA PARA EL MEDIO AMBIENTE, N.E.P. = ENVIRONMENTALLY HAZARDOUS SUBSTANCE, SOLID, N.O.S.
  keywords fitosanitarios residuos tierras contaminadas
  9 M7 III 9 - 3 274
UN3082 SUSTANCIA LÍQUIDA PELIGROSA PARA EL MEDIO AMBIENTE, N.E.P. = ENVIRONMENTALLY HAZARDOUS SUBSTANCE, LIQUID, N.O.S.
  keywords fitosanitarios herbicida residuos fuelóleo fueloil resina epoxi
  9 M6 III 9 - 3 274
UN3090 BATERÍAS DE METAL LITIO = LITHIUM METAL BATTERIES
  keywords pilas
  9 M4 _ 9A E 2
UN3091 BATERÍAS DE METAL LITIO INSTALADAS EN UN EQUIPO = LITHIUM METAL BATTERIES CONTAINED IN EQUIPMENT
  keywords pilas
  9 M4 _ 9A E 2
UN3091 BATERÍAS DE METAL LITIO EMBALADAS CON UN EQUIPO = LITHIUM METAL BATTERIES PACKED WITH EQUIPMENT
  keywords pilas
  9 M4 _ 9A E 2
UN3257 LÍQUIDO A TEMPERATURA ELEVADA, N.E.P. = ELEVATED TEMPERATURE LIQUID, N.O.S.
  keywords betún asfalto caliente aluminio fundido bitumen
  9 M9 III 9 D 3 274 | a 100 °C o más y bajo su punto de inflamación, cargado a más de 190 °C = at or above 100 °C and below its flash-point, filled above 190 °C
  9 M9 III 9 D 3 274 | a 100 °C o más y bajo su punto de inflamación, cargado a 190 °C o menos = at or above 100 °C and below its flash-point, filled at or below 190 °C
UN3258 SÓLIDO A TEMPERATURA ELEVADA, N.E.P. = ELEVATED TEMPERATURE SOLID, N.O.S.
  9 M10 III 9 D 3 274 | a 240 °C o más = at or above 240 °C
UN3268 DISPOSITIVOS DE SEGURIDAD = SAFETY DEVICES
  keywords airbag pretensores
  9 M5 _ 9 E 4 | de iniciación eléctrica = electrically initiated
UN3432 DIFENILOS POLICLORADOS SÓLIDOS = POLYCHLORINATED BIPHENYLS, SOLID
  keywords pcb
  9 M2 II 9 D/E 0
UN3480 BATERÍAS DE IÓN LITIO = LITHIUM ION BATTERIES
  keywords pilas iones
  9 M4 _ 9A E 2
UN3481 BATERÍAS DE IÓN LITIO INSTALADAS EN UN EQUIPO = LITHIUM ION BATTERIES CONTAINED IN EQUIPMENT
  keywords pilas iones
  9 M4 _ 9A E 2
UN3481 BATERÍAS DE IÓN LITIO EMBALADAS CON UN EQUIPO = LITHIUM ION BATTERIES PACKED WITH EQUIPMENT
  keywords pilas iones
  9 M4 _ 9A E 2
UN3509 EMBALAJES DESECHADOS, VACÍOS, SIN LIMPIAR = PACKAGINGS, DISCARDED, EMPTY, UNCLEANED
  keywords envases contaminados residuos
  9 M11 _ 9 E 4
UN3536 BATERÍAS DE LITIO INSTALADAS EN UNA UNIDAD DE TRANSPORTE = LITHIUM BATTERIES INSTALLED IN CARGO TRANSPORT UNIT
  keywords contenedor almacenamiento
  9 M4 _ 9 E 2
UN3551 BATERÍAS DE IÓN SODIO = SODIUM ION BATTERIES
  9 M4 _ 9A E 2 | con electrolito orgánico = with organic electrolyte
`;
