title_pl: Zamek w Szymbarku
title_en: Szymbark Castle
type_pl: Ruiny zamku
type_en: Castle ruin
category_id: heritage
municipality_id: gmina-ilawa
locality: Szymbark
lat: 53.645
lon: 19.48167
accuracy_m: 100
description_pl: >-
  Dziesięć kilometrów od Iławy, nad jeziorem, stoi ceglana warownia jak z baśni. Kamienny most
  prowadzi do bramy, a niemal kompletny obwód murów, najeżony wieżami i basztami, zamyka prostokąt
  o wymiarach 75 na 92 metry.

  Choć wygląda na krzyżacki, zamek należał do kapituły pomezańskiej i był rezydencją jej
  prepozyta. Napis nad wjazdem głosił, że bramę wzniesiono w 1386 roku, za czasów brata Henryka ze
  Skarlina. W 1699 roku posiadłość kupili Finckensteinowie i mieszkali tu aż do 1945 roku. Po
  wojnie z rezydencji została malownicza ruina.

  Jej urodę docenił reżyser Volker Schlöndorff, który nakręcił tu sceny filmu „Król Olch” z Johnem
  Malkovichem w roli głównej. Zamek jest własnością prywatną, dlatego przed przyjazdem warto
  sprawdzić, czy można wejść na dziedziniec. Obok biegnie zielony Szlak Napoleoński z Kamieńca do
  Iławy.
description_en: >-
  Ten kilometres from Iława, beside a lake, stands a brick fortress out of a fairy tale. A stone
  bridge leads to the gate, and an almost complete circuit of walls, bristling with towers,
  encloses a rectangle 75 metres by 92.

  It looks like the work of the Teutonic Knights, but it belonged to the cathedral chapter of
  Pomesania and was the residence of its provost. An inscription over the entrance recorded that
  the gate was built in 1386, in the time of Brother Henry of Skarlin. The Finckenstein family
  bought the estate in 1699 and lived here until 1945. After the war only a romantic ruin was
  left.

  It caught the eye of the director Volker Schlöndorff, who came here to film The Ogre, starring
  John Malkovich. The castle is privately owned, so check before you come whether the courtyard is
  open. The green Napoleon Trail passes by on its way from Kamieniec to Iława.
key_figures:
  - label_pl: Brama z roku
    label_en: Gate dated
    value_pl: '1386'
    value_en: '1386'
  - label_pl: Wymiary
    label_en: Plan
    value_pl: 75 × 92 m
    value_en: 75 × 92 m
sources:
  - zamkipolskie.com/szymb/szymb.html
  - mojemazury.pl, art. 1140560
  - cro.pl/teraz-polska-czyli-ceglanym-szlakiem-przez-pomorze-i-warmie-t46993-60.html
  - discover.pl/zamek-w-szymbarku/
  - szlaki.mazury.pl, szlak-111
  - pl.wikipedia.org/wiki/Zamek_w_Szymbarku
