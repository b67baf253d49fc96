- category: gobelets-pailles
  picture: paper-cup
  description: Pour le café et le thé à emporter. Bord roulé ; couvercles vendus à part.
  descriptionAr: للقهوة والشاي خارج المحل. حافة ملفوفة، والأغطية تباع على حدة.
  products:
    - name: Gobelet en carton 10 cl, carton de 1 000
      nameAr: كأس ورقي 10 سل، علبة من 1000
      brand: Warqa
      model: GC-10
      specs:
        - [Usage, Boissons chaudes]
        - [Contenance, 10 cl]
        - [Diamètre, 62 mm]
        - [Matériau, Carton]
        - [Contact alimentaire, Oui]
        - [Conditionnement, Carton de 20 x 50]
      offers:
        - { vendor: comptoir-chaouia-chr, priceMad: '190.00', stock: 80, deliveryDays: 5, warrantyMonths: 0 }
        - { vendor: emballages-zenata, priceMad: '195.00', stock: 51, deliveryDays: 4, warrantyMonths: 0 }
        - { vendor: souss-chr, priceMad: '200.00', stock: 1, deliveryDays: 3, warrantyMonths: 0 }
    - name: Gobelet en carton 18 cl, carton de 1 000
      nameAr: كأس ورقي 18 سل، علبة من 1000
      brand: Warqa
      model: GC-18
      specs:
        - [Usage, Boissons chaudes]
        - [Contenance, 18 cl]
        - [Diamètre, 73 mm]
        - [Matériau, Carton]
        - [Contact alimentaire, Oui]
        - [Conditionnement, Carton de 20 x 50]
      offers:
        - { vendor: detroit-horeca, priceMad: '270.00', stock: 0, deliveryDays: 5, warrantyMonths: 0 }
        - { vendor: saiss-equipement, priceMad: '275.00', stock: 49, deliveryDays: 3, warrantyMonths: 0 }
        - { vendor: emballages-zenata, priceMad: '285.00', stock: 211, deliveryDays: 3, warrantyMonths: 0 }
        - { vendor: souss-chr, priceMad: '295.00', stock: 84, deliveryDays: 5, warrantyMonths: 0 }
        - { vendor: nakaa-hygiene, priceMad: '305.00', stock: 1, deliveryDays: 2, warrantyMonths: 0 }
        - { vendor: comptoir-chaouia-chr, priceMad: '310.00', stock: 229, deliveryDays: 10, warrantyMonths: 0 }
    - name: Gobelet en carton 24 cl, carton de 1 000
      nameAr: كأس ورقي 24 سل، علبة من 1000
      brand: Warqa
      model: GC-24
      specs:
        - [Usage, Boissons chaudes]
        - [Contenance, 24 cl]
        - [Diamètre, 80 mm]
        - [Matériau, Carton]
        - [Contact alimentaire, Oui]
        - [Conditionnement, Carton de 20 x 50]
      offers:
        - { vendor: emballages-zenata, priceMad: '360.00', stock: 41, deliveryDays: 3, warrantyMonths: 0 }
        - { vendor: saiss-equipement, priceMad: '370.00', stock: 3, deliveryDays: 2, warrantyMonths: 0 }
        - { vendor: nakaa-hygiene, priceMad: '375.00', stock: 166, deliveryDays: 2, warrantyMonths: 0 }
        - { vendor: souss-chr, priceMad: '385.00', stock: 97, deliveryDays: 4, warrantyMonths: 0 }
    - name: Gobelet en carton double paroi 35 cl, carton de 500
      nameAr: كأس ورقي بجدار مزدوج 35 سل، علبة من 500
      brand: Ghilaf
      model: DP35
      specs:
        - [Usage, Boissons chaudes]
        - [Contenance, 35 cl]
        - [Diamètre, 90 mm]
        - [Matière, Carton kraft]
        - [Contact alimentaire, Oui]
        - [Conditionnement, 500 pièces]
      offers:
        - { vendor: emballages-zenata, priceMad: '410.00', stock: 163, deliveryDays: 4, warrantyMonths: 0 }
        - { vendor: saiss-equipement, priceMad: '425.00', stock: 88, deliveryDays: 2, warrantyMonths: 0 }
        - { vendor: comptoir-chaouia-chr, priceMad: '430.00', stock: 83, deliveryDays: 10, warrantyMonths: 0 }
    - name: Gobelet en carton kraft 12 cl, carton de 500
      nameAr: كأس ورقي كرافت 12 سل، علبة من 500
      brand: Ghilaf
      model: KR12
      specs:
        - [Usage, Boissons chaudes]
        - [Contenance, 12 cl]
        - [Diamètre, 62 mm]
        - [Matière, Carton kraft]
        - [Contact alimentaire, Oui]
        - [Conditionnement, 500 pièces]
      offers:
        - { vendor: emballages-zenata, priceMad: '125.00', stock: 159, deliveryDays: 4, warrantyMonths: 0 }
        - { vendor: saiss-equipement, priceMad: '128.50', stock: 91, deliveryDays: 3, warrantyMonths: 0 }
- category: gobelets-pailles
  picture: paper-straw
  description: Trois épaisseurs de papier, qui tiennent le temps d’un jus ou d’un soda.
  descriptionAr: ثلاث طبقات من الورق تتحمل العصائر والمشروبات الغازية.
  products:
    - name: Paille en papier 6 mm, boîte de 500
      nameAr: مصاصة ورقية 6 مم، علبة من 500
      brand: Warqa
      model: PA-6
      specs:
        - [Usage, Boissons froides]
        - [Diamètre, 6 mm]
        - [Longueur, 200 mm]
        - [Contact alimentaire, Oui]
        - [Conditionnement, 500 pièces]
      offers:
        - { vendor: souss-chr, priceMad: '65.00', stock: 1, deliveryDays: 4, warrantyMonths: 0 }
    - name: Paille en papier à smoothie 8 mm, boîte de 250
      nameAr: مصاصة ورقية للسموذي 8 مم، علبة من 250
      brand: Ghilaf
      model: PS8
      specs:
        - [Usage, Boissons froides]
        - [Diamètre, 8 mm]
        - [Longueur, 230 mm]
        - [Contact alimentaire, Oui]
        - [Conditionnement, 250 pièces]
      offers:
        - { vendor: emballages-zenata, priceMad: '55.00', stock: 176, deliveryDays: 5, warrantyMonths: 0 }
        - { vendor: detroit-horeca, priceMad: '57.50', stock: 194, deliveryDays: 5, warrantyMonths: 0 }
        - { vendor: comptoir-chaouia-chr, priceMad: '60.00', stock: 55, deliveryDays: 8, warrantyMonths: 0 }
        - { vendor: nakaa-hygiene, priceMad: '61.50', stock: 61, deliveryDays: 1, warrantyMonths: 0 }
    - name: Paille en papier emballée, boîte de 1 000
      nameAr: مصاصة ورقية مغلفة، علبة من 1000
      brand: Warqa
      model: PA-6E
      specs:
        - [Usage, Boissons froides]
        - [Diamètre, 6 mm]
        - [Longueur, 200 mm]
        - [Contact alimentaire, Oui]
        - [Conditionnement, 1 000 pièces]
      offers:
        - { vendor: saiss-equipement, priceMad: '170.00', stock: 166, deliveryDays: 4, warrantyMonths: 0 }
        - { vendor: emballages-zenata, priceMad: '175.00', stock: 44, deliveryDays: 3, warrantyMonths: 0 }
        - { vendor: souss-chr, priceMad: '180.00', stock: 45, deliveryDays: 4, warrantyMonths: 0 }
- category: serviettes
  picture: napkin
  description: Ouate de cellulose douce et absorbante, pour la table ou le comptoir.
  descriptionAr: ورق ناعم وممتص للمائدة أو الكونطوار.
  products:
    - name: Serviette en papier 30 × 30 cm, carton de 3 000
      nameAr: مناديل ورقية 30×30 سم، علبة من 3000
      brand: Warqa
      model: SV-30
      specs:
        - [Usage, Service à table]
        - [Format déplié, 30 x 30 cm]
        - [Plis, '1']
        - [Couleur, Blanc]
        - [Contact alimentaire, Oui]
        - [Conditionnement, Carton de 30 x 100]
      offers:
        - { vendor: emballages-zenata, priceMad: '165.00', stock: 106, deliveryDays: 6, warrantyMonths: 0 }
        - { vendor: saiss-equipement, priceMad: '170.00', stock: 187, deliveryDays: 2, warrantyMonths: 0 }
    - name: Serviette en papier 2 plis 33 × 33 cm, carton de 2 000
      nameAr: مناديل ورقية بطبقتين 33×33 سم، علبة من 2000
      brand: Warqa
      model: SV-33
      specs:
        - [Usage, Service à table]
        - [Format déplié, 33 x 33 cm]
        - [Plis, '2']
        - [Couleur, Blanc]
        - [Contact alimentaire, Oui]
        - [Conditionnement, Carton de 20 x 100]
      offers:
        - { vendor: souss-chr, priceMad: '260.00', stock: 0, deliveryDays: 5, warrantyMonths: 0 }
        - { vendor: comptoir-chaouia-chr, priceMad: '265.00', stock: 157, deliveryDays: 9, warrantyMonths: 0 }
    - name: Serviette en papier 2 plis 40 × 40 cm, carton de 1 200
      nameAr: مناديل ورقية بطبقتين 40×40 سم، علبة من 1200
      brand: Ghilaf
      model: SR40
      specs:
        - [Usage, Service à table]
        - [Format déplié, 40 x 40 cm]
        - [Plis, '2']
        - [Couleur, Ivoire]
        - [Contact alimentaire, Oui]
        - [Conditionnement, 1 200 pièces]
      offers:
        - { vendor: nakaa-hygiene, priceMad: '340.00', stock: 238, deliveryDays: 3, warrantyMonths: 0 }
        - { vendor: emballages-zenata, priceMad: '350.00', stock: 1, deliveryDays: 4, warrantyMonths: 0 }
    - name: Serviette en papier pour distributeur, carton de 6 000
      nameAr: مناديل ورقية للموزع، علبة من 6000
      brand: Warqa
      model: SV-17
      specs:
        - [Usage, Service à table]
        - [Format déplié, 17 x 17 cm]
        - [Plis, '1']
        - [Couleur, Blanc]
        - [Contact alimentaire, Oui]
        - [Conditionnement, Carton de 30 x 200]
      offers:
        - { vendor: nakaa-hygiene, priceMad: '140.00', stock: 193, deliveryDays: 1, warrantyMonths: 0 }
- category: emballages
  picture: pizza-box
  description: Carton microcannelé avec aérations, livré à plat et vite monté.
  descriptionAr: ورق مقوى مموج بفتحات تهوية، يسلم مسطحا ويطوى بسرعة.
  products:
    - name: Boîte à pizza 26 cm, paquet de 100
      nameAr: علبة بيتزا 26 سم، رزمة من 100
      brand: Ghilaf
      model: BP26
      specs:
        - [Usage, Vente à emporter]
        - [Dimensions, 'L26xP26xH3,5 cm']
        - [Matière, Carton]
        - [Contact alimentaire, Oui]
        - [Conditionnement, 100 pièces]
      offers:
        - { vendor: saiss-equipement, priceMad: '150.00', stock: 197, deliveryDays: 3, warrantyMonths: 0 }
        - { vendor: emballages-zenata, priceMad: '155.00', stock: 144, deliveryDays: 3, warrantyMonths: 0 }
        - { vendor: comptoir-chaouia-chr, priceMad: '160.00', stock: 208, deliveryDays: 8, warrantyMonths: 0 }
        - { vendor: souss-chr, priceMad: '165.00', stock: 0, deliveryDays: 5, warrantyMonths: 0 }
    - name: Boîte à pizza 33 cm, paquet de 100
      nameAr: علبة بيتزا 33 سم، رزمة من 100
      brand: Ghilaf
      model: BP33
      specs:
        - [Usage, Vente à emporter]
        - [Dimensions, 'L33xP33xH3,5 cm']
        - [Matière, Carton]
        - [Contact alimentaire, Oui]
        - [Conditionnement, 100 pièces]
      offers:
        - { vendor: emballages-zenata, priceMad: '215.00', stock: 157, deliveryDays: 3, warrantyMonths: 0 }
        - { vendor: detroit-horeca, priceMad: '220.00', stock: 70, deliveryDays: 5, warrantyMonths: 0 }
        - { vendor: nakaa-hygiene, priceMad: '225.00', stock: 138, deliveryDays: 2, warrantyMonths: 0 }
    - name: Boîte à pizza 40 cm, paquet de 50
      nameAr: علبة بيتزا 40 سم، رزمة من 50
      brand: Ghilaf
      model: BP40
      specs:
        - [Usage, Vente à emporter]
        - [Dimensions, L40xP40xH4 cm]
        - [Matière, Carton]
        - [Contact alimentaire, Oui]
        - [Conditionnement, 50 pièces]
      offers:
        - { vendor: emballages-zenata, priceMad: '165.00', stock: 168, deliveryDays: 5, warrantyMonths: 0 }
        - { vendor: comptoir-chaouia-chr, priceMad: '170.00', stock: 91, deliveryDays: 9, warrantyMonths: 0 }
    - name: Boîte à pizza 30 cm, paquet de 100
      nameAr: علبة بيتزا 30 سم، رزمة من 100
      brand: Ghilaf
      model: BP30
      specs:
        - [Usage, Vente à emporter]
        - [Dimensions, 'L30xP30xH3,5 cm']
        - [Matière, Carton]
        - [Contact alimentaire, Oui]
        - [Conditionnement, 100 pièces]
      offers:
        - { vendor: emballages-zenata, priceMad: '185.00', stock: 233, deliveryDays: 6, warrantyMonths: 0 }
        - { vendor: comptoir-chaouia-chr, priceMad: '190.00', stock: 0, deliveryDays: 9, warrantyMonths: 0 }
- category: emballages
  picture: pastry-box
  description: Carton rigide résistant au gras, pour gâteaux et assortiments marocains.
  descriptionAr: ورق مقوى يقاوم الدهون، للكعك وتشكيلات الحلويات المغربية.
  products:
    - name: Boîte à pâtisserie 18 cm, paquet de 100
      nameAr: علبة حلويات 18 سم، رزمة من 100
      brand: Ghilaf
      model: PT18
      specs:
        - [Usage, Vente à emporter]
        - [Dimensions, L18xP18xH8 cm]
        - [Fenêtre, Non]
        - [Matière, Carton]
        - [Contact alimentaire, Oui]
        - [Conditionnement, 100 pièces]
      offers:
        - { vendor: souss-chr, priceMad: '130.00', stock: 0, deliveryDays: 2, warrantyMonths: 0 }
        - { vendor: nakaa-hygiene, priceMad: '134.00', stock: 129, deliveryDays: 2, warrantyMonths: 0 }
        - { vendor: emballages-zenata, priceMad: '136.00', stock: 3, deliveryDays: 3, warrantyMonths: 0 }
        - { vendor: comptoir-chaouia-chr, priceMad: '138.50', stock: 1, deliveryDays: 6, warrantyMonths: 0 }
    - name: Boîte à pâtisserie 26 cm, paquet de 50
      nameAr: علبة حلويات 26 سم، رزمة من 50
      brand: Ghilaf
      model: PT26
      specs:
        - [Usage, Vente à emporter]
        - [Dimensions, L26xP26xH10 cm]
        - [Fenêtre, Non]
        - [Matière, Carton]
        - [Contact alimentaire, Oui]
        - [Conditionnement, 50 pièces]
      offers:
        - { vendor: souss-chr, priceMad: '145.00', stock: 150, deliveryDays: 5, warrantyMonths: 0 }
        - { vendor: emballages-zenata, priceMad: '151.00', stock: 88, deliveryDays: 2, warrantyMonths: 0 }
        - { vendor: detroit-horeca, priceMad: '154.00', stock: 0, deliveryDays: 2, warrantyMonths: 0 }
        - { vendor: saiss-equipement, priceMad: '158.00', stock: 233, deliveryDays: 2, warrantyMonths: 0 }
        - { vendor: nakaa-hygiene, priceMad: '164.00', stock: 132, deliveryDays: 2, warrantyMonths: 0 }
    - name: Boîte à pâtisserie à fenêtre 1 kg, paquet de 50
      nameAr: علبة حلويات بنافذة 1 كلغ، رزمة من 50
      brand: Warqa
      model: BG-1K
      specs:
        - [Usage, Vente à emporter]
        - [Dimensions (L x P x H), 280 x 200 x 50 mm]
        - [Fenêtre, Oui]
        - [Matériau, Carton]
        - [Contact alimentaire, Oui]
        - [Conditionnement, 50 pièces]
      offers:
        - { vendor: detroit-horeca, priceMad: '210.00', stock: 53, deliveryDays: 3, warrantyMonths: 0 }
        - { vendor: comptoir-chaouia-chr, priceMad: '215.00', stock: 215, deliveryDays: 8, warrantyMonths: 0 }
        - { vendor: saiss-equipement, priceMad: '220.00', stock: 3, deliveryDays: 2, warrantyMonths: 0 }
        - { vendor: nakaa-hygiene, priceMad: '225.00', stock: 189, deliveryDays: 1, warrantyMonths: 0 }
        - { vendor: emballages-zenata, priceMad: '230.00', stock: 164, deliveryDays: 2, warrantyMonths: 0 }
- category: emballages
  picture: kraft-bag
  description: Papier brun solide, pour la vente à emporter et la livraison.
  descriptionAr: ورق بني متين للطلبات الخارجية والتوصيل.
  products:
    - name: Sac kraft à poignées petit format, carton de 250
      nameAr: كيس ورقي كرافت صغير بمقابض، علبة من 250
      brand: Ghilaf
      model: SK22
      specs:
        - [Usage, Vente à emporter]
        - [Dimensions, L22xP10xH28 cm]
        - [Grammage, 80 g/m²]
        - [Poignées, Plates]
        - [Contact alimentaire, Oui]
        - [Conditionnement, 250 pièces]
      offers:
        - { vendor: detroit-horeca, priceMad: '190.00', stock: 3, deliveryDays: 4, warrantyMonths: 0 }
        - { vendor: souss-chr, priceMad: '195.00', stock: 110, deliveryDays: 4, warrantyMonths: 0 }
        - { vendor: nakaa-hygiene, priceMad: '200.00', stock: 217, deliveryDays: 2, warrantyMonths: 0 }
    - name: Sac kraft à poignées grand format, carton de 250
      nameAr: كيس ورقي كرافت كبير بمقابض، علبة من 250
      brand: Ghilaf
      model: SK32
      specs:
        - [Usage, Vente à emporter]
        - [Dimensions, L32xP20xH33 cm]
        - [Grammage, 90 g/m²]
        - [Poignées, Torsadées]
        - [Contact alimentaire, Oui]
        - [Conditionnement, 250 pièces]
      offers:
        - { vendor: nakaa-hygiene, priceMad: '290.00', stock: 240, deliveryDays: 2, warrantyMonths: 0 }
        - { vendor: emballages-zenata, priceMad: '300.00', stock: 116, deliveryDays: 4, warrantyMonths: 0 }
        - { vendor: saiss-equipement, priceMad: '310.00', stock: 0, deliveryDays: 1, warrantyMonths: 0 }
        - { vendor: souss-chr, priceMad: '320.00', stock: 58, deliveryDays: 5, warrantyMonths: 0 }
        - { vendor: comptoir-chaouia-chr, priceMad: '325.00', stock: 43, deliveryDays: 6, warrantyMonths: 0 }
    - name: Sac kraft à sandwich, carton de 1 000
      nameAr: كيس ورقي كرافت للسندويتش، علبة من 1000
      brand: Warqa
      model: SS-10
      specs:
        - [Usage, Vente à emporter]
        - [Dimensions (L x P x H), 100 x 40 x 340 mm]
        - [Grammage, 35 g/m²]
        - [Poignées, Sans]
        - [Contact alimentaire, Oui]
        - [Conditionnement, 1 000 pièces]
      offers:
        - { vendor: emballages-zenata, priceMad: '115.00', stock: 108, deliveryDays: 6, warrantyMonths: 0 }
        - { vendor: comptoir-chaouia-chr, priceMad: '119.00', stock: 182, deliveryDays: 6, warrantyMonths: 0 }
- category: conservation
  picture: foil-tray
  description: Passe du congélateur au four. Couvercles en carton compris.
  descriptionAr: تنتقل من المجمد إلى الفرن. مع أغطية من الورق المقوى.
  products:
    - name: Barquette aluminium 450 ml, paquet de 100
      nameAr: علبة ألمنيوم 450 مل، رزمة من 100
      brand: Ghilaf
      model: BA450
      specs:
        - [Usage, Vente à emporter]
        - [Contenance, 450 ml]
        - [Dimensions, 'L14,5xP12xH4 cm']
        - [Matière, Aluminium]
        - [Contact alimentaire, Oui]
        - [Conditionnement, 100 pièces]
      offers:
        - { vendor: souss-chr, priceMad: '78.00', stock: 105, deliveryDays: 4, warrantyMonths: 0 }
        - { vendor: emballages-zenata, priceMad: '79.50', stock: 176, deliveryDays: 2, warrantyMonths: 0 }
        - { vendor: nakaa-hygiene, priceMad: '82.50', stock: 207, deliveryDays: 2, warrantyMonths: 0 }
        - { vendor: detroit-horeca, priceMad: '84.00', stock: 3, deliveryDays: 4, warrantyMonths: 0 }
    - name: Barquette aluminium 900 ml, paquet de 100
      nameAr: علبة ألمنيوم 900 مل، رزمة من 100
      brand: Ghilaf
      model: BA900
      specs:
        - [Usage, Vente à emporter]
        - [Contenance, 900 ml]
        - [Dimensions, 'L21xP14xH4,2 cm']
        - [Matière, Aluminium]
        - [Contact alimentaire, Oui]
        - [Conditionnement, 100 pièces]
      offers:
        - { vendor: emballages-zenata, priceMad: '135.00', stock: 138, deliveryDays: 3, warrantyMonths: 0 }
    - name: Barquette aluminium 2 L, paquet de 50
      nameAr: علبة ألمنيوم 2 لتر، رزمة من 50
      brand: Ghilaf
      model: BA2000
      specs:
        - [Usage, Vente à emporter]
        - [Contenance, 2000 ml]
        - [Dimensions, 'L31xP21xH4,2 cm']
        - [Matière, Aluminium]
        - [Contact alimentaire, Oui]
        - [Conditionnement, 50 pièces]
      offers:
        - { vendor: emballages-zenata, priceMad: '140.00', stock: 210, deliveryDays: 2, warrantyMonths: 0 }
        - { vendor: souss-chr, priceMad: '145.50', stock: 238, deliveryDays: 4, warrantyMonths: 0 }
- category: conservation
  picture: cling-film
  description: En boîte distributrice avec lame, pour couvrir les bacs et protéger les préparations.
  descriptionAr: في علبة موزعة بشفرة، لتغطية الأحواض وحماية التحضيرات.
  products:
    - name: Film alimentaire 30 cm × 300 m
      nameAr: غشاء غذائي 30 سم × 300 م
      brand: Ghilaf
      model: FE30
      specs:
        - [Usage, Conservation]
        - [Largeur, 30 cm]
        - [Longueur, 300 m]
        - [Épaisseur, 8 µm]
        - [Contact alimentaire, Oui]
        - [Conditionnement, 1 pièce]
      offers:
        - { vendor: emballages-zenata, priceMad: '52.00', stock: 89, deliveryDays: 4, warrantyMonths: 0 }
        - { vendor: detroit-horeca, priceMad: '53.50', stock: 202, deliveryDays: 2, warrantyMonths: 0 }
        - { vendor: comptoir-chaouia-chr, priceMad: '54.50', stock: 147, deliveryDays: 10, warrantyMonths: 0 }
        - { vendor: nakaa-hygiene, priceMad: '56.50', stock: 3, deliveryDays: 1, warrantyMonths: 0 }
        - { vendor: souss-chr, priceMad: '58.00', stock: 114, deliveryDays: 2, warrantyMonths: 0 }
    - name: Film alimentaire 45 cm × 300 m
      nameAr: غشاء غذائي 45 سم × 300 م
      brand: Ghilaf
      model: FE45
      specs:
        - [Usage, Conservation]
        - [Largeur, 45 cm]
        - [Longueur, 300 m]
        - [Épaisseur, 8 µm]
        - [Contact alimentaire, Oui]
        - [Conditionnement, 1 pièce]
      offers:
        - { vendor: emballages-zenata, priceMad: '76.00', stock: 149, deliveryDays: 3, warrantyMonths: 0 }
        - { vendor: souss-chr, priceMad: '78.00', stock: 45, deliveryDays: 4, warrantyMonths: 0 }
    - name: Papier aluminium 45 cm × 150 m
      nameAr: ورق ألمنيوم 45 سم × 150 م
      brand: Warqa
      model: AL-45
      specs:
        - [Usage, Conservation]
        - [Largeur, 45 cm]
        - [Longueur, 150 m]
        - [Épaisseur, 11 µm]
        - [Contact alimentaire, Oui]
        - [Conditionnement, 1 pièce]
      offers:
        - { vendor: emballages-zenata, priceMad: '165.00', stock: 108, deliveryDays: 5, warrantyMonths: 0 }
        - { vendor: saiss-equipement, priceMad: '170.00', stock: 132, deliveryDays: 3, warrantyMonths: 0 }
        - { vendor: souss-chr, priceMad: '175.00', stock: 212, deliveryDays: 5, warrantyMonths: 0 }
        - { vendor: nakaa-hygiene, priceMad: '180.00', stock: 144, deliveryDays: 1, warrantyMonths: 0 }
        - { vendor: comptoir-chaouia-chr, priceMad: '185.00', stock: 221, deliveryDays: 9, warrantyMonths: 0 }
        - { vendor: detroit-horeca, priceMad: '190.00', stock: 166, deliveryDays: 6, warrantyMonths: 0 }
- category: protection
  picture: gloves
  description: Ambidextres et non poudrés, à changer entre deux préparations.
  descriptionAr: لليدين معا ودون مسحوق، تغير بين تحضير وآخر.
  products:
    - name: Gants jetables en nitrile taille M, boîte de 100
      nameAr: قفازات أحادية الاستعمال نتريل مقاس M، علبة من 100
      brand: Safwa Pro
      model: GN-M
      specs:
        - [Usage, Préparation]
        - [Matériau, Nitrile]
        - [Taille, M]
        - [Couleur, Bleu]
        - [Contact alimentaire, Oui]
        - [Conditionnement, 100 pièces]
      offers:
        - { vendor: saiss-equipement, priceMad: '55.00', stock: 120, deliveryDays: 3, warrantyMonths: 0 }
        - { vendor: emballages-zenata, priceMad: '57.00', stock: 195, deliveryDays: 3, warrantyMonths: 0 }
        - { vendor: nakaa-hygiene, priceMad: '59.00', stock: 3, deliveryDays: 2, warrantyMonths: 0 }
        - { vendor: comptoir-chaouia-chr, priceMad: '60.00', stock: 0, deliveryDays: 10, warrantyMonths: 0 }
    - name: Gants jetables en nitrile taille L, boîte de 100
      nameAr: قفازات أحادية الاستعمال نتريل مقاس L، علبة من 100
      brand: Safwa Pro
      model: GN-L
      specs:
        - [Usage, Préparation]
        - [Matériau, Nitrile]
        - [Taille, L]
        - [Couleur, Bleu]
        - [Contact alimentaire, Oui]
        - [Conditionnement, 100 pièces]
      offers:
        - { vendor: emballages-zenata, priceMad: '55.00', stock: 53, deliveryDays: 4, warrantyMonths: 0 }
        - { vendor: saiss-equipement, priceMad: '57.00', stock: 127, deliveryDays: 3, warrantyMonths: 0 }
        - { vendor: detroit-horeca, priceMad: '57.50', stock: 62, deliveryDays: 2, warrantyMonths: 0 }
    - name: Gants jetables en vinyle taille L, boîte de 100
      nameAr: قفازات أحادية الاستعمال فينيل مقاس L، علبة من 100
      brand: Zahra Net
      model: GV-L
      specs:
        - [Usage, Préparation]
        - [Matière, Vinyle]
        - [Taille, L]
        - [Couleur, Transparent]
        - [Contact alimentaire, 'Oui, sauf aliments gras']
        - [Pièces par colis, '100']
      offers:
        - { vendor: souss-chr, priceMad: '34.00', stock: 123, deliveryDays: 2, warrantyMonths: 0 }
        - { vendor: emballages-zenata, priceMad: '35.00', stock: 42, deliveryDays: 3, warrantyMonths: 0 }
        - { vendor: saiss-equipement, priceMad: '36.00', stock: 110, deliveryDays: 1, warrantyMonths: 0 }
        - { vendor: comptoir-chaouia-chr, priceMad: '36.50', stock: 0, deliveryDays: 5, warrantyMonths: 0 }
