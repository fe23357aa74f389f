title_pl: Nasyp karnicki
title_en: Karnity embankment
type_pl: Akwedukt
type_en: Aqueduct
category_id: monument
municipality_id: milomlyn
locality: Karnity
lat: 53.76138
lon: 19.73637
accuracy_m: 250
is_approximate: true
address: Karnity, gmina Miłomłyn
description_pl: >-
  Pod Karnitami płynie się ponad jeziorem. Po obu stronach kanału rozciąga się tafla wody,
  położona mniej więcej dwa metry niżej niż ta, po której sunie łódź. To jedyna taka droga wodna w
  Polsce.

  Budowniczowie odnogi z Miłomłyna do Jezioraka natrafili na Jezioro Karnickie, położone niżej niż
  reszta szlaku. Zamiast stawiać kosztowne śluzy, usypali w poprzek jeziora wał: długi na 484
  metry, szeroki na 50 i wysoki na sześć. Jego grzbietem poprowadzili uszczelnione gliną koryto o
  szerokości dziesięciu metrów i głębokości półtora metra. W czerwcu 1846 roku pracowało tu tysiąc
  dwustu robotników, a cztery lata później szlak był już żeglowny.

  Od tamtej pory jezioro dzieli się na część północną i południową. Nad bezpieczeństwem czuwają
  wrota Ligowo i Zagadka. Gdyby nasyp kiedyś puścił, ich zamknięcie zatrzymałoby wody Jezioraka.
description_en: >-
  Near Karnity you sail above a lake. On both sides of the canal there is open water, about two
  metres lower than the water you are floating on. No other waterway in Poland does this.

  The builders of the branch from Miłomłyn to Jeziorak found Lake Karnickie in their way, lying
  lower than the rest of the route. Rather than pay for locks, they heaped a bank right across it,
  484 metres long, 50 wide and six high. Along the top they laid a channel lined with clay, ten
  metres wide and a metre and a half deep. In June 1846 twelve hundred labourers were at work
  here, and four years later the route was open to boats.

  The lake has been in two halves ever since, one to the north and one to the south. Two guard
  gates, Ligowo and Zagadka, stand ready. Should the bank ever give way, they can be closed to
  hold back the waters of Jeziorak.
key_figures:
  - label_pl: Długość
    label_en: Length
    value_pl: 484 m
    value_en: 484 m
  - label_pl: Szerokość
    label_en: Width
    value_pl: 50 m
    value_en: 50 m
  - label_pl: Wysokość
    label_en: Height
    value_pl: 6 m
    value_en: 6 m
sources:
  - kanalelblaski.eu, art. 1545
  - kanalelblaski.eu/?start=45
  - oberlandkanal.info.pl/odcinek-akweduktowo-syfonowy-na-kanale-elblaskim
  - zalewwislany.pl/kanal-elblaski/budowle-hydrotechniczne/wrota-bezpieczenstwa
  - OpenStreetMap
