type: water
activity: kayak
name_pl: Jeziorami z Buczyńca do Miłomłyna
name_en: The summit lakes, Buczyniec to Miłomłyn
description_pl: >-
  Powyżej Buczyńca kanał odpoczywa. Aż do Miłomłyna nie ma tu ani pochylni, ani śluzy, tylko
  wąskie przekopy na przemian z długimi jeziorami: Piniewem, Sambrodem, Rudą Wodą i Ilińskiem.
  Wszystkie mają dziś jeden poziom, bo budowniczowie obniżyli ich lustra, niektóre o ponad pięć
  metrów.

  Po drodze miniesz Czulpę, gdzie mieszkał twórca kanału Georg Jacob Steenke, i pomnik poległych
  żeglarzy w Liksajnach. Kajakiem najlepiej rozłożyć trasę na dwa dni i przenocować na jednym z
  leśnych pól biwakowych nad Rudą Wodą. W Małdytach, kilkaset metrów od wody, jest stacja
  kolejowa, więc można tam zacząć lub skończyć wcześniej. Na jeziorach uważaj na wiatr, a w
  przekopach ustępuj większym jednostkom.
description_en: >-
  Above Buczyniec the canal takes a rest. There is no plane and no lock until Miłomłyn, only
  narrow cuts that alternate with long lakes: Piniewo, Sambród, Ruda Woda and Ilińsk. They share
  one level because the builders lowered them, some by more than five metres.

  You pass Czulpa, where the canal’s engineer Georg Jacob Steenke lived, and the memorial to
  fallen sailors at Liksajny. By kayak, spread the trip over two days and spend the night at one
  of the forest campsites by Ruda Woda. Małdyty has a railway station a few hundred metres from
  the water, so you can start or finish there for a shorter outing. Watch the wind on the lakes,
  and give larger boats room in the cuts.
artwork: kayak
line:
  id: elblag-ostroda
  from: buczyniec-port
  to: milomlyn-port
stops:
  - buczyniec-port
  - buczyniec-guard-gate
  - folwark-karczemka
  - maldyty-station
  - zajazd-pod-klobukiem
  - czulpa
  - przy-kanale-campsite
  - zowik-campsite
  - lake-ruda-woda
  - liksajny-memorial
  - milomlyn-marina
  - milomlyn-church
  - milomlyn-port
sources:
  - https://wkw.wloclawek.pttk.pl/kajszlor_kanelblaski.html
  - https://cyfrowewm.pl/obiekt/731/pochylnia-caluny-nowe
  - https://oberlandkanal.info.pl/willa-georga-jacoba-steenke-w-czulpie
  - https://oberlandkanal.info.pl/pomnik-gj-steenke-na-pochylni-buczyniec
  - OpenStreetMap
