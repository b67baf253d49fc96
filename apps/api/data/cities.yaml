# Cities that buyers can choose, roughly by population, largest first.
# `spellings` are other ways to type a name; accents and letter case need no entry.
- {
    id: casablanca,
    name: Casablanca,
    nameAr: الدار البيضاء,
    spellings: [Casa, Dar el Beida, Dar Bida, كازا, البيضاء, كازابلانكا],
  }
- { id: tanger, name: Tanger, nameAr: طنجة, spellings: [Tangier, Tangiers, Tanja] }
- { id: fes, name: Fès, nameAr: فاس, spellings: [Fez, Fas] }
- { id: marrakech, name: Marrakech, nameAr: مراكش, spellings: [Kech, Marrakesh, Merrakech] }
- { id: sale, name: Salé, nameAr: سلا, spellings: [Sla, Sala] }
- { id: meknes, name: Meknès, nameAr: مكناس, spellings: [Meknas, Miknas] }
- { id: rabat, name: Rabat, nameAr: الرباط, spellings: [Rbat, Ribat] }
- { id: oujda, name: Oujda, nameAr: وجدة, spellings: [Wajda, Oujdah] }
- { id: kenitra, name: Kénitra, nameAr: القنيطرة, spellings: [Knitra, Qnitra] }
- { id: agadir, name: Agadir, nameAr: أكادير, spellings: [أغادير, أگادير] }
- { id: tetouan, name: Tétouan, nameAr: تطوان, spellings: [Tetuan, Titwan] }
- { id: safi, name: Safi, nameAr: آسفي, spellings: [Asfi] }
- { id: temara, name: Témara, nameAr: تمارة, spellings: [Tmara] }
- { id: laayoune, name: Laâyoune, nameAr: العيون, spellings: [Layoune, El Aaiún, Laayoun] }
- { id: beni-mellal, name: Béni Mellal, nameAr: بني ملال, spellings: [Bni Mellal] }
- { id: el-jadida, name: El Jadida, nameAr: الجديدة, spellings: [Jdida, Jadida, Mazagan] }
- { id: mohammedia, name: Mohammédia, nameAr: المحمدية, spellings: [Mohamedia, Fedala] }
- { id: ait-melloul, name: Aït Melloul, nameAr: أيت ملول, spellings: [] }
- { id: khouribga, name: Khouribga, nameAr: خريبكة, spellings: [Khribga] }
- { id: dar-bouazza, name: Dar Bouazza, nameAr: دار بوعزة, spellings: [Tamaris] }
- { id: bouskoura, name: Bouskoura, nameAr: بوسكورة, spellings: [] }
- { id: berrechid, name: Berrechid, nameAr: برشيد, spellings: [Berchid] }
- { id: dakhla, name: Dakhla, nameAr: الداخلة, spellings: [Ad Dakhla] }
- { id: settat, name: Settat, nameAr: سطات, spellings: [Stat] }
- { id: nador, name: Nador, nameAr: الناظور, spellings: [Nadour, الناضور] }
- { id: taza, name: Taza, nameAr: تازة, spellings: [] }
- { id: inezgane, name: Inezgane, nameAr: إنزكان, spellings: [Inzegane, Inzgan] }
- { id: larache, name: Larache, nameAr: العرائش, spellings: [Laarayech, العرايش] }
- { id: khemisset, name: Khémisset, nameAr: الخميسات, spellings: [Khmissat] }
- { id: guelmim, name: Guelmim, nameAr: كلميم, spellings: [Goulimine, Guelmime] }
- { id: ksar-el-kebir, name: Ksar El Kébir, nameAr: القصر الكبير, spellings: [Ksar Kbir] }
- { id: khenifra, name: Khénifra, nameAr: خنيفرة, spellings: [Khnifra] }
- { id: berkane, name: Berkane, nameAr: بركان, spellings: [Berkan] }
- {
    id: fquih-ben-salah,
    name: Fquih Ben Salah,
    nameAr: الفقيه بن صالح,
    spellings: [Fkih Ben Salah],
  }
- {
    id: dcheira-el-jihadia,
    name: Dcheïra El Jihadia,
    nameAr: الدشيرة الجهادية,
    spellings: [Dcheira, Dchira],
  }
- { id: taourirt, name: Taourirt, nameAr: تاوريرت, spellings: [] }
- {
    id: el-kelaa-des-sraghna,
    name: El Kelaâ des Sraghna,
    nameAr: قلعة السراغنة,
    spellings: [El Kelaa, Kelaat Sraghna],
  }
- { id: errachidia, name: Errachidia, nameAr: الرشيدية, spellings: [Rachidia, Er Rachidia] }
- { id: oued-zem, name: Oued Zem, nameAr: وادي زم, spellings: [واد زم] }
- { id: sidi-slimane, name: Sidi Slimane, nameAr: سيدي سليمان, spellings: [] }
- { id: guercif, name: Guercif, nameAr: جرسيف, spellings: [Guersif, كرسيف] }
- { id: ben-guerir, name: Ben Guerir, nameAr: ابن جرير, spellings: [Benguerir, بنكرير] }
- { id: oulad-teima, name: Oulad Teïma, nameAr: أولاد تايمة, spellings: [Ouled Teima, Houara] }
- { id: tiflet, name: Tiflet, nameAr: تيفلت, spellings: [Tifelt] }
- { id: taroudant, name: Taroudant, nameAr: تارودانت, spellings: [Taroudannt] }
- { id: sefrou, name: Sefrou, nameAr: صفرو, spellings: [Sfrou] }
- { id: essaouira, name: Essaouira, nameAr: الصويرة, spellings: [Souira, Mogador] }
- { id: skhirat, name: Skhirat, nameAr: الصخيرات, spellings: [Skhirate] }
- { id: fnideq, name: Fnideq, nameAr: الفنيدق, spellings: [Fnidek, Castillejos] }
- { id: tiznit, name: Tiznit, nameAr: تيزنيت, spellings: [تزنيت] }
- { id: martil, name: Martil, nameAr: مرتيل, spellings: [] }
- { id: sidi-kacem, name: Sidi Kacem, nameAr: سيدي قاسم, spellings: [Sidi Qacem] }
- { id: tan-tan, name: Tan-Tan, nameAr: طانطان, spellings: [Tantan] }
- { id: ouarzazate, name: Ouarzazate, nameAr: ورزازات, spellings: [Warzazat] }
- { id: souk-el-arbaa, name: Souk El Arbaa, nameAr: سوق الأربعاء, spellings: [Souk Larbaa] }
- { id: youssoufia, name: Youssoufia, nameAr: اليوسفية, spellings: [] }
- { id: ain-harrouda, name: Aïn Harrouda, nameAr: عين حرودة, spellings: [] }
- { id: mdiq, name: M'diq, nameAr: المضيق, spellings: [Mdiq, Rincon] }
- { id: benslimane, name: Benslimane, nameAr: بنسليمان, spellings: [Ben Slimane] }
- { id: sidi-bennour, name: Sidi Bennour, nameAr: سيدي بنور, spellings: [] }
- { id: midelt, name: Midelt, nameAr: ميدلت, spellings: [] }
- { id: ouezzane, name: Ouezzane, nameAr: وزان, spellings: [Ouazzane, Wazzan] }
- { id: azrou, name: Azrou, nameAr: أزرو, spellings: [] }
- { id: es-semara, name: Es-Semara, nameAr: السمارة, spellings: [Smara] }
- { id: bouznika, name: Bouznika, nameAr: بوزنيقة, spellings: [] }
- { id: al-hoceima, name: Al Hoceïma, nameAr: الحسيمة, spellings: [Hoceima, Alhucemas, El Hoceima] }
- { id: boujdour, name: Boujdour, nameAr: بوجدور, spellings: [] }
- { id: tinghir, name: Tinghir, nameAr: تنغير, spellings: [Tinerhir] }
- { id: chefchaouen, name: Chefchaouen, nameAr: شفشاون, spellings: [Chaouen, Chaouène, الشاون] }
- { id: azilal, name: Azilal, nameAr: أزيلال, spellings: [] }
- { id: jerada, name: Jerada, nameAr: جرادة, spellings: [Jrada] }
- { id: azemmour, name: Azemmour, nameAr: أزمور, spellings: [] }
- { id: kasba-tadla, name: Kasba Tadla, nameAr: قصبة تادلة, spellings: [Kasbah Tadla] }
- { id: zagora, name: Zagora, nameAr: زاكورة, spellings: [] }
- { id: taounate, name: Taounate, nameAr: تاونات, spellings: [] }
- { id: mediouna, name: Médiouna, nameAr: مديونة, spellings: [] }
- { id: el-hajeb, name: El Hajeb, nameAr: الحاجب, spellings: [] }
- { id: asilah, name: Asilah, nameAr: أصيلة, spellings: [Assilah, Arzila] }
- { id: chichaoua, name: Chichaoua, nameAr: شيشاوة, spellings: [] }
- { id: erfoud, name: Erfoud, nameAr: أرفود, spellings: [Arfoud] }
- { id: nouaceur, name: Nouaceur, nameAr: النواصر, spellings: [Nouasseur] }
- { id: sidi-ifni, name: Sidi Ifni, nameAr: سيدي إفني, spellings: [Ifni] }
- { id: tata, name: Tata, nameAr: طاطا, spellings: [] }
- { id: imouzzer-kandar, name: Imouzzer Kandar, nameAr: إيموزار كندر, spellings: [Imouzzer] }
- { id: ifrane, name: Ifrane, nameAr: إفران, spellings: [Ifran] }
- { id: saidia, name: Saïdia, nameAr: السعيدية, spellings: [] }
- { id: figuig, name: Figuig, nameAr: فكيك, spellings: [فجيج] }
- { id: oualidia, name: Oualidia, nameAr: الوليدية, spellings: [Walidia] }
- { id: taghazout, name: Taghazout, nameAr: تغازوت, spellings: [] }
- { id: merzouga, name: Merzouga, nameAr: مرزوكة, spellings: [] }
