title_pl: Jezioro z powieści
title_en: A lake out of a novel
lat: 53.65728
lon: 19.59468
text_pl: >-
  Wielu czytelników znało te wody, zanim je zobaczyło. W Jerzwałdzie, przy północnym krańcu
  Jezioraka, przez ponad ćwierć wieku mieszkał Zbigniew Nienacki, autor książek o Panu
  Samochodziku. Ich bohater tropi zaginione skarby, a jeździ pokracznym wehikułem, z którego
  wszyscy się śmieją, dopóki auto nie wjedzie do wody i nie popłynie.

  Po scenerię pisarz nie musiał daleko chodzić. W powieści „Pan Samochodzik i Niewidzialni”
  bohaterowie biwakują na prawdziwej polanie nad sąsiednim Jeziorem Płaskim. Wysp, zatok i
  przesmyków starczyłoby tu na wiele tomów. Rozejrzyjcie się: gdzie wy ukrylibyście skarb?
text_en: >-
  Many Polish readers knew these waters before they ever saw them. Zbigniew Nienacki lived for
  over a quarter of a century at Jerzwałd, near the northern end of Jeziorak. He wrote the
  adventures of Pan Samochodzik, or Mister Little Car, a hunter of lost treasures. Everyone laughs
  at the hero’s ugly vehicle, until it drives into a lake and swims.

  The author did not have to go far for his scenery. In one of the novels, the characters camp in
  a real clearing on neighbouring Lake Płaskie. There are enough islands, bays and narrows here
  for many more volumes. Look around: where would you hide a treasure?
sources:
  - nienacki.com
  - parkikrajobrazowewarmiimazur.pl, "Co widać z pomostu na Jeziorze Płaskim?"
