const createGroupsTwoAndThree = (code: string, provision = '') => `
  8 ${code} II 8 E 2 ${provision}
  8 ${code} III 8 E 3 ${provision}`;

const createGenericGroups = (code: string) => `
  8 ${code} I 8 E 1 274
  ${createGroupsTwoAndThree(code, '274')}`;

export const corrosives = `
UN1052 FLUORURO DE HIDRÓGENO ANHIDRO = HYDROGEN FLUORIDE, ANHYDROUS
  8 CT1 I 8+6.1 C/D 1
UN1604 ETILENDIAMINA = ETHYLENEDIAMINE
  8 CF1 II 8+3 D/E 2
UN1715 ANHÍDRIDO ACÉTICO = ACETIC ANHYDRIDE
  8 CF1 II 8+3 D/E 2
UN1719 LÍQUIDO ALCALINO CÁUSTICO, N.E.P. = CAUSTIC ALKALI LIQUID, N.O.S.
  keywords detergente desengrasante
  ${createGroupsTwoAndThree('C5', '274')}
UN1755 ÁCIDO CRÓMICO EN SOLUCIÓN = CHROMIC ACID SOLUTION
  ${createGroupsTwoAndThree('C1')}
UN1759 SÓLIDO CORROSIVO, N.E.P. = CORROSIVE SOLID, N.O.S.
  ${createGenericGroups('C10')}
UN1760 LÍQUIDO CORROSIVO, N.E.P. = CORROSIVE LIQUID, N.O.S.
  ${createGenericGroups('C9')}
UN1778 ÁCIDO FLUOROSILÍCICO = FLUOROSILICIC ACID
  8 C1 II 8 E 2
UN1779 ÁCIDO FÓRMICO = FORMIC ACID
  8 CF1 II 8+3 D/E 2 | con más del 85 % de ácido en masa = with more than 85% acid by mass
UN1789 ÁCIDO CLORHÍDRICO = HYDROCHLORIC ACID
  keywords salfumán aguafuerte muriático hcl
  ${createGroupsTwoAndThree('C1')}
UN1790 ÁCIDO FLUORHÍDRICO = HYDROFLUORIC ACID
  8 CT1 I 8+6.1 C/D 1 640I | con más del 85 % de fluoruro de hidrógeno = with more than 85% hydrogen fluoride
  8 CT1 I 8+6.1 C/D 1 640J | con más del 60 % y hasta el 85 % de fluoruro de hidrógeno = with more than 60% but not more than 85% hydrogen fluoride
  8 CT1 II 8+6.1 E 2 | con un máximo del 60 % de fluoruro de hidrógeno = with not more than 60% hydrogen fluoride
UN1791 HIPOCLORITOS EN SOLUCIÓN = HYPOCHLORITE SOLUTION
  keywords lejía sódico sodio cloro líquido bleach
  ${createGroupsTwoAndThree('C9')}
UN1798 ÁCIDO NITROCLORHÍDRICO = NITROHYDROCHLORIC ACID
  keywords agua regia
  8 COT prohibited
UN1805 ÁCIDO FOSFÓRICO EN SOLUCIÓN = PHOSPHORIC ACID, SOLUTION
  8 C1 III 8 E 3
UN1813 HIDRÓXIDO POTÁSICO SÓLIDO = POTASSIUM HYDROXIDE, SOLID
  keywords potasa cáustica potasio caustic potash
  8 C6 II 8 E 2
UN1814 HIDRÓXIDO POTÁSICO EN SOLUCIÓN = POTASSIUM HYDROXIDE SOLUTION
  keywords potasa cáustica potasio caustic potash
  ${createGroupsTwoAndThree('C5')}
UN1819 ALUMINATO SÓDICO EN SOLUCIÓN = SODIUM ALUMINATE SOLUTION
  ${createGroupsTwoAndThree('C5')}
UN1823 HIDRÓXIDO SÓDICO SÓLIDO = SODIUM HYDROXIDE, SOLID
  keywords sosa cáustica sodio perlas escamas caustic soda
  8 C6 II 8 E 2
UN1824 HIDRÓXIDO SÓDICO EN SOLUCIÓN = SODIUM HYDROXIDE SOLUTION
  keywords sosa cáustica líquida sodio caustic soda
  ${createGroupsTwoAndThree('C5')}
UN1830 ÁCIDO SULFÚRICO = SULPHURIC ACID
  8 C1 II 8 E 2 | con más del 51 % de ácido = with more than 51% acid
UN1831 ÁCIDO SULFÚRICO FUMANTE = SULPHURIC ACID, FUMING
  keywords óleum
  8 CT1 I 8+6.1 C/D 1
UN1832 ÁCIDO SULFÚRICO AGOTADO = SULPHURIC ACID, SPENT
  8 C1 II 8 E 2
UN1840 CLORURO DE CINC EN SOLUCIÓN = ZINC CHLORIDE SOLUTION
  8 C1 III 8 E 3
UN1903 DESINFECTANTE LÍQUIDO CORROSIVO, N.E.P. = DISINFECTANT, LIQUID, CORROSIVE, N.O.S.
  ${createGenericGroups('C9')}
UN1908 CLORITO EN SOLUCIÓN = CHLORITE SOLUTION
  ${createGroupsTwoAndThree('C9')}
UN1910 ÓXIDO CÁLCICO = CALCIUM OXIDE
  keywords cal viva calcio quicklime
  8 C6 notSubject
UN2031 ÁCIDO NÍTRICO = NITRIC ACID
  8 CO1 I 8+5.1 E 1 | no fumante rojo, con más del 70 % de ácido = other than red fuming, with more than 70% acid
  8 CO1 II 8+5.1 E 2 | no fumante rojo, del 65 % al 70 % de ácido = other than red fuming, with 65% to 70% acid
  8 C1 II 8 E 2 | no fumante rojo, con menos del 65 % de ácido = other than red fuming, with less than 65% acid
UN2209 FORMALDEHÍDO EN SOLUCIÓN = FORMALDEHYDE SOLUTION
  keywords formol
  8 C9 III 8 E 3 | con un mínimo del 25 % de formaldehído = with not less than 25% formaldehyde
UN2218 ÁCIDO ACRÍLICO ESTABILIZADO = ACRYLIC ACID, STABILIZED
  8 CF1 II 8+3 D/E 2
UN2289 ISOFORONDIAMINA = ISOPHORONEDIAMINE
  8 C7 III 8 E 3
UN2491 ETANOLAMINA = ETHANOLAMINE
  or ETANOLAMINA EN SOLUCIÓN = ETHANOLAMINE SOLUTION
  8 C7 III 8 E 3
UN2581 CLORURO DE ALUMINIO EN SOLUCIÓN = ALUMINIUM CHLORIDE SOLUTION
  8 C1 III 8 E 3
UN2582 CLORURO FÉRRICO EN SOLUCIÓN = FERRIC CHLORIDE SOLUTION
  keywords hierro
  8 C1 III 8 E 3
UN2672 AMONIACO EN SOLUCIÓN = AMMONIA SOLUTION
  keywords agua amoniacal
  8 C5 III 8 E 3 | acuosa, con más del 10 % y hasta el 35 % de amoniaco = in water, with more than 10% but not more than 35% ammonia
UN2693 BISULFITOS EN SOLUCIÓN ACUOSA, N.E.P. = BISULPHITES, AQUEOUS SOLUTION, N.O.S.
  8 C1 III 8 E 3 274
UN2735 AMINAS LÍQUIDAS, CORROSIVAS, N.E.P. = AMINES, LIQUID, CORROSIVE, N.O.S.
  or POLIAMINAS LÍQUIDAS, CORROSIVAS, N.E.P. = POLYAMINES, LIQUID, CORROSIVE, N.O.S.
  keywords endurecedor epoxi hardener
  ${createGenericGroups('C7')}
UN2789 ÁCIDO ACÉTICO GLACIAL = ACETIC ACID, GLACIAL
  or ÁCIDO ACÉTICO EN SOLUCIÓN = ACETIC ACID SOLUTION
  8 CF1 II 8+3 D/E 2 | con más del 80 % de ácido en masa = more than 80% acid by mass
UN2790 ÁCIDO ACÉTICO EN SOLUCIÓN = ACETIC ACID SOLUTION
  8 C3 II 8 E 2 | del 50 % al 80 % de ácido en masa = 50% to 80% acid by mass
  8 C3 III 8 E 3 | con más del 10 % y menos del 50 % de ácido en masa = more than 10% and less than 50% acid by mass
UN2794 ACUMULADORES ELÉCTRICOS DE ELECTROLITO LÍQUIDO ÁCIDO = BATTERIES, WET, FILLED WITH ACID
  keywords baterías plomo coche usadas lead
  8 C11 _ 8 E 3
UN2795 ACUMULADORES ELÉCTRICOS DE ELECTROLITO LÍQUIDO ALCALINO = BATTERIES, WET, FILLED WITH ALKALI
  keywords baterías níquel cadmio
  8 C11 _ 8 E 3
UN2796 ÁCIDO SULFÚRICO = SULPHURIC ACID
  8 C1 II 8 E 2 | con un máximo del 51 % de ácido = with not more than 51% acid
UN2796 ELECTROLITO ÁCIDO PARA BATERÍAS = BATTERY FLUID, ACID
  8 C1 II 8 E 2
UN2800 ACUMULADORES ELÉCTRICOS NO DERRAMABLES DE ELECTROLITO LÍQUIDO = BATTERIES, WET, NON-SPILLABLE
  keywords baterías gel agm
  8 C11 _ 8 E 3
UN2809 MERCURIO = MERCURY
  8 CT1 III 8+6.1 E 3
UN2920 LÍQUIDO CORROSIVO, INFLAMABLE, N.E.P. = CORROSIVE LIQUID, FLAMMABLE, N.O.S.
  8 CF1 I 8+3 D/E 1 274
  8 CF1 II 8+3 D/E 2 274
UN2922 LÍQUIDO CORROSIVO, TÓXICO, N.E.P. = CORROSIVE LIQUID, TOXIC, N.O.S.
  8 CT1 I 8+6.1 C/D 1 274
  8 CT1 II 8+6.1 E 2 274
  8 CT1 III 8+6.1 E 3 274
UN2923 SÓLIDO CORROSIVO, TÓXICO, N.E.P. = CORROSIVE SOLID, TOXIC, N.O.S.
  8 CT2 I 8+6.1 E 1 274
  8 CT2 II 8+6.1 E 2 274
  8 CT2 III 8+6.1 E 3 274
UN2967 ÁCIDO SULFÁMICO = SULPHAMIC ACID
  8 C2 III 8 E 3
UN3066 PINTURA = PAINT
  or PRODUCTOS PARA PINTURA = PAINT RELATED MATERIAL
  keywords corrosiva corrosive
  ${createGroupsTwoAndThree('C9')}
UN3244 SÓLIDOS QUE CONTIENEN LÍQUIDO CORROSIVO, N.E.P. = SOLIDS CONTAINING CORROSIVE LIQUID, N.O.S.
  8 C10 II 8 E 2 274
UN3253 TRIOXOSILICATO DE DISODIO = DISODIUM TRIOXOSILICATE
  keywords metasilicato
  8 C6 III 8 E 3
UN3259 AMINAS SÓLIDAS, CORROSIVAS, N.E.P. = AMINES, SOLID, CORROSIVE, N.O.S.
  or POLIAMINAS SÓLIDAS, CORROSIVAS, N.E.P. = POLYAMINES, SOLID, CORROSIVE, N.O.S.
  ${createGenericGroups('C8')}
UN3260 SÓLIDO CORROSIVO, ÁCIDO, INORGÁNICO, N.E.P. = CORROSIVE SOLID, ACIDIC, INORGANIC, N.O.S.
  ${createGenericGroups('C2')}
UN3261 SÓLIDO CORROSIVO, ÁCIDO, ORGÁNICO, N.E.P. = CORROSIVE SOLID, ACIDIC, ORGANIC, N.O.S.
  ${createGenericGroups('C4')}
UN3262 SÓLIDO CORROSIVO, BÁSICO, INORGÁNICO, N.E.P. = CORROSIVE SOLID, BASIC, INORGANIC, N.O.S.
  ${createGenericGroups('C6')}
UN3263 SÓLIDO CORROSIVO, BÁSICO, ORGÁNICO, N.E.P. = CORROSIVE SOLID, BASIC, ORGANIC, N.O.S.
  ${createGenericGroups('C8')}
UN3264 LÍQUIDO CORROSIVO, ÁCIDO, INORGÁNICO, N.E.P. = CORROSIVE LIQUID, ACIDIC, INORGANIC, N.O.S.
  ${createGenericGroups('C1')}
UN3265 LÍQUIDO CORROSIVO, ÁCIDO, ORGÁNICO, N.E.P. = CORROSIVE LIQUID, ACIDIC, ORGANIC, N.O.S.
  ${createGenericGroups('C3')}
UN3266 LÍQUIDO CORROSIVO, BÁSICO, INORGÁNICO, N.E.P. = CORROSIVE LIQUID, BASIC, INORGANIC, N.O.S.
  ${createGenericGroups('C5')}
UN3267 LÍQUIDO CORROSIVO, BÁSICO, ORGÁNICO, N.E.P. = CORROSIVE LIQUID, BASIC, ORGANIC, N.O.S.
  ${createGenericGroups('C7')}
UN3412 ÁCIDO FÓRMICO = FORMIC ACID
  8 C3 II 8 E 2 | del 10 % al 85 % de ácido en masa = with 10% to 85% acid by mass
  8 C3 III 8 E 3 | con el 5 % o más, pero menos del 10 %, de ácido en masa = with 5% or more but less than 10% acid by mass
UN3453 ÁCIDO FOSFÓRICO SÓLIDO = PHOSPHORIC ACID, SOLID
  8 C2 III 8 E 3
UN3463 ÁCIDO PROPIÓNICO = PROPIONIC ACID
  8 CF1 II 8+3 D/E 2 | con un mínimo del 90 % de ácido en masa = with not less than 90% acid by mass
UN3470 PINTURA CORROSIVA, INFLAMABLE = PAINT, CORROSIVE, FLAMMABLE
  or PRODUCTOS PARA PINTURA CORROSIVOS, INFLAMABLES = PAINT RELATED MATERIAL, CORROSIVE, FLAMMABLE
  8 CF1 II 8+3 D/E 2
`;
