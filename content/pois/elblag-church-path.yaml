title_pl: Ścieżka Kościelna w Elblągu
title_en: Church Path, Elbląg
type_pl: Średniowieczny zaułek
type_en: Medieval passage
category_id: heritage
municipality_id: elblag
locality: Elbląg
lat: 54.1579
lon: 19.3948
accuracy_m: 100
is_approximate: true
address: ul. Świętego Ducha, Elbląg
artwork: town-gate
description_pl: >-
  Najwęższą uliczką Elbląga chodzono na skróty już w średniowieczu. Prowadziła od kościoła Świętego
  Ducha, obok świętego Mikołaja, do trzeciej świątyni, dominikańskiej, w której dziś działa galeria
  sztuki. Nad głowami przechodniów ściany domów spinają gotyckie łuki.

  Wojnę przetrwał tylko odcinek między ulicami Świętego Ducha i Mostową. Łatwo go przeoczyć, a
  furtki na obu końcach bywają zamknięte.
description_en: >-
  Elbląg’s narrowest street was a short cut even in the Middle Ages. It led from the church of the
  Holy Spirit, past Saint Nicholas, to a third church, the Dominicans’, which is now an art gallery.
  Overhead, Gothic arches brace the walls of the houses.

  Only the stretch between Świętego Ducha Street and Mostowa Street survived the war. It is easy to
  miss, and the gates at its ends are sometimes locked.
sources:
  - en.wikivoyage.org/wiki/Elbląg
  - encyklopedia.warmia.mazury.pl, "Ścieżka kościelna w Elblągu"
  - truso.tv/wiadomosci/39778,ulice-elblaga-sciezka-koscielna
