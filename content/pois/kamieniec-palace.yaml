title_pl: Pałac w Kamieńcu
title_en: Kamieniec Palace
type_pl: Ruiny pałacu
type_en: Palace ruin
category_id: heritage
municipality_id: susz
locality: Kamieniec
lat: 53.77156
lon: 19.37708
accuracy_m: 50
artwork: palace
description_pl: >-
  Po kilku tygodniach w surowym ostródzkim zamku Napoleon zatęsknił za wygodą i 1 kwietnia 1807 roku
  przeniósł się tutaj, podobno z okrzykiem: „Nareszcie pałac!”. Został do 6 czerwca. Przez te dwa
  miesiące mała wieś była stolicą cesarstwa: działała w niej kwatera główna, przyjmowano zagraniczne
  poselstwa i rozstrzygano o granicach Europy. Tutaj też cesarz spotykał się z Marią Walewską.

  Barokową rezydencję ukończono w 1720 roku dla pruskiego feldmarszałka Albrechta Konrada Fincka
  von Finckensteina. Była tak okazała, że nazywano ją wschodniopruskim Wersalem. Jeszcze przed
  drugą wojną światową gościom pokazywano łoże z baldachimem, w którym sypiał Bonaparte.

  W styczniu 1945 roku pałac splądrowała i podpaliła Armia Czerwona. Zostały potężne mury bez
  dachu oraz brama wjazdowa z tablicą przypominającą o pobycie cesarza. Cztery posągi, które
  zdobiły niegdyś attykę, można dziś oglądać w centrum Iławy.
description_en: >-
  After some weeks in the bleak castle at Ostróda, Napoleon longed for comfort, and on 1 April 1807
  he moved here, reportedly crying “At last, a palace!” He stayed until 6 June. For those two months
  a small village was the capital of an empire: headquarters moved in, foreign envoys were received,
  and the borders of Europe were argued over. It was here, too, that the emperor spent time with
  Maria Walewska.

  The Baroque house was completed in 1720 for a Prussian field marshal, Albrecht Konrad Finck von
  Finckenstein, and was so grand that people called it the Versailles of East Prussia. Until the
  Second World War, guests were shown the canopied bed in which Bonaparte had slept.

  In January 1945 the Red Army looted the palace and set it alight. What remains are the great
  roofless walls, and a gateway with a plaque recalling the emperor’s stay. Four statues that once
  lined the roof now stand in the centre of Iława.
key_figures:
  - label_pl: Ukończony
    label_en: Completed
    value_pl: '1720'
    value_en: '1720'
  - label_pl: Pobyt Napoleona
    label_en: Napoleon’s stay
    value_pl: '1807'
    value_en: '1807'
sources:
  - szlaki.mazury.pl, szlak-111
  - mojemazury.pl/323579,Kamieniec-Cien-pani-Walewskiej.html
  - dobrzyki.pl/dobrzyki/13.html
  - mazury.com.pl/atrakcje/kamieniec/
  - pl.wikipedia.org/wiki/Pałac_w_Kamieńcu
