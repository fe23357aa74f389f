type: land
activity: walk
name_pl: Spacer po elbląskiej starówce
name_en: Elbląg Old Town walk
description_pl: >-
  Hanzeatycki Elbląg w godzinę, bez pośpiechu. Pętlę ułożyliśmy sami, po części śladem miejskiej
  Ścieżki Piekarczyka, którą poznasz po znakach łopaty w bruku.

  Zacznij przy Bramie Targowej, od pomnika chłopca, który według legendy ocalił miasto w 1521 roku.
  Dawny kościół dominikanów mieści dziś Galerię EL. Stamtąd zejdź nad rzekę i idź bulwarem między
  mostami zwodzonymi do muzeum ze znaleziskami z wikińskiego Truso. Wróć obok gotyckiego szpitala
  Świętego Ducha i wąską Ścieżką Kościelną do katedry (jeśli furtka jest zamknięta, obejdź
  kamienice). Kto ma jeszcze siłę, może pokonać 365 stopni na taras jej wieży. Na zwiedzanie wnętrz
  dolicz osobny czas. Przystań statków leży przy samej trasie.
description_en: >-
  Hanseatic Elbląg in an unhurried hour. We devised this loop ourselves, partly following the city’s
  Baker’s Boy Path, which is marked by shovels in the paving.

  Start by the Market Gate, at the statue of the boy who, legend says, saved the city in 1521. The
  former Dominican church now houses Galeria EL. From there go down to the river and follow the quay
  between the drawbridges to the museum, which shows finds from Viking Truso. Return past the Gothic
  Holy Spirit hospital and along the narrow Church Path to the cathedral (if the path’s gate is
  locked, go round the block). If you have energy left, 365 steps lead to the terrace on its tower.
  Allow extra time for going inside. The passenger port is right on the route.
artwork: elblag-market-gate
is_devised: true
is_loop: true
stops:
  - elblag-baker-statue
  - elblag-market-gate
  - elblag-galeria-el
  - elblag-boulevard
  - elblag-museum
  - elblag-holy-spirit-hospital
  - elblag-church-path
  - elblag-cathedral
sources:
  - encyklopedia.warmia.mazury.pl, "Ścieżka kościelna w Elblągu"
  - elblag.net, art. 4586
  - dziennikelblaski.pl, art. 703439
  - portel.pl, art. 128732
  - https://elblag.net/niezbednik/zabytki-elblaga,73
  - https://odtur.pl/atrakcje/elblag-rejsy-statkiem-po-kanale-elblaskim-elblag-buczyniec-53066.html
