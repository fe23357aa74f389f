title_pl: Obelisk Georga Jacoba Steenkego
title_en: Georg Jacob Steenke obelisk
type_pl: Pomnik
type_en: Memorial
category_id: monument
municipality_id: paslek
locality: Buczyniec
lat: 53.97753
lon: 19.61831
accuracy_m: 100
is_approximate: true
address: Pochylnia Buczyniec, Buczyniec
artwork: memorial
description_pl: >-
  Georg Jacob Steenke doczekał się pomnika za życia. W lipcu 1872 roku wdzięczni mieszkańcy
  okolicy postawili mu na szczycie pochylni Buczyniec granitowy obelisk na trzystopniowym cokole,
  niewiele wyższy od człowieka.

  Twórca kanału urodził się w 1801 roku w Królewcu, a budownictwa uczył się w Berlinie. W 1837
  roku powierzono mu zadanie, które wypełniło resztę jego zawodowego życia: połączyć tutejsze
  jeziora z Elblągiem, leżącym prawie sto metrów niżej. Rozwiązania szukał nawet w Ameryce. Kanał
  zaprojektował, zbudował, a potem zarządzał nim aż do emerytury. Zmarł w Elblągu w 1884 roku.

  Po drugiej wojnie światowej pomnik usunięto. Wrócił po kilkudziesięciu latach, z dodanymi napisami
  po polsku i po niderlandzku, choć Steenke, wbrew często powtarzanej opinii, nie był Holendrem,
  lecz pruskim inżynierem. Najtrwalszy pomnik i tak wystawił sobie sam: wciąż jeżdżą po nim statki.
description_en: >-
  Georg Jacob Steenke lived to see his own monument. In July 1872 the grateful people of the
  district set up this granite obelisk at the top of the Buczyniec plane. With its three steps, it
  is not much taller than a man.

  The canal’s creator was born in Königsberg in 1801 and trained in Berlin. In 1837 he was given
  the task that would fill the rest of his working life: to link these lakes with Elbląg, almost a
  hundred metres below. His search for a way took him as far as America. He designed the canal,
  built it, and then ran it until he retired. He died in Elbląg in 1884.

  The obelisk was removed after the Second World War. It came back decades later, with inscriptions
  added in Polish and Dutch, although Steenke, whatever you may hear, was no Dutchman but a
  Prussian. His best monument is the one he built himself, and boats still ride over it.
key_figures:
  - label_pl: Odsłonięty
    label_en: Unveiled
    value_pl: '1872'
    value_en: '1872'
  - label_pl: Wysokość
    label_en: Height
    value_pl: 2,1 m
    value_en: 2.1 m
sources:
  - oberlandkanal.info.pl/pomnik-gj-steenke-na-pochylni-buczyniec
  - oberlandkanal.info.pl, "Kanał Elbląski, opis wiarygodny"
  - navicula.org.pl/365-marina-im-georga-jacoba-steenke
  - portel.pl, art. 125606
  - pojezierzeilawskie.pl/steenke-georg/
  - oberlandkanal.info.pl/willa-georga-jacoba-steenke-w-czulpie
  - oberlandkanal.info.pl/rejs-kanalowy-zachodnich-studentow-w-1957-r
  - ksiega-cesarska.pl/438556040/438609555
  - mojemazury.pl, art. 436992
  - OpenStreetMap
