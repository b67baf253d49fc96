# Invented listings for the ten hospitality sections. A listing on quote has no price.
- section: experts
  vendor: cabinet-mizane-conseil
  title: Conseil et business plan pour ouvrir un restaurant
  titleAr: استشارة ودراسة جدوى لفتح مطعم
  description: Étude de l’emplacement, budget d’équipement, fiches techniques et prévisionnel sur trois ans. Dossier prêt pour la banque en trois semaines, avec deux séances de travail.
  descriptionAr: دراسة الموقع وميزانية التجهيز وبطاقات الأطباق وتوقعات لثلاث سنوات. ملف جاهز للبنك في ثلاثة أسابيع مع جلستي عمل.
  city: casablanca
  priceMad: '9500.00'
  priceUnit: total
  pictures: [service-experts]
- section: experts
  vendor: salama-qualite
  title: Audit HACCP et dossier d’autorisation sanitaire
  titleAr: تدقيق السلامة الصحية وملف الترخيص
  description: Une journée de visite, un rapport par zone et un plan de maîtrise sanitaire adapté à votre cuisine. Nous préparons le dossier et formons jusqu’à huit personnes.
  descriptionAr: زيارة ليوم كامل وتقرير لكل منطقة وخطة للسلامة الصحية تناسب مطبخكم. نعد الملف ونكون حتى ثمانية أشخاص.
  city: rabat
  priceMad: '6800.00'
  priceUnit: total
  pictures: [service-experts]
- section: experts
  vendor: cabinet-mizane-conseil
  title: Comptabilité et paie pour cafés et restaurants
  titleAr: المحاسبة والأجور للمقاهي والمطاعم
  description: Tenue des comptes, TVA, déclarations CNSS et bulletins de paie jusqu’à dix salariés. Un point mensuel sur le coût matière et la marge.
  descriptionAr: مسك الحسابات والضريبة على القيمة المضافة وتصاريح الضمان الاجتماعي وأوراق الأداء حتى عشرة أجراء، مع تقرير شهري عن التكاليف والهامش.
  city: fes
  priceMad: '1400.00'
  priceUnit: per_month
  pictures: [service-experts]
- section: experts
  vendor: barista-zellige
  title: Formation barista dans votre établissement
  titleAr: تكوين باريستا في محلكم
  description: Réglage du moulin, extraction, mousse de lait et nettoyage quotidien, sur votre propre machine. Jusqu’à quatre participants, en darija ou en français.
  descriptionAr: ضبط المطحنة والاستخلاص ورغوة الحليب والتنظيف اليومي على آلتكم. حتى أربعة مشاركين، بالدارجة أو بالفرنسية.
  city: casablanca
  priceMad: '1800.00'
  priceUnit: per_day
  pictures: [service-experts, espresso-machine]
- section: experts
  vendor: saiss-equipement
  title: Conseil et plan d’implantation de cuisine
  titleAr: استشارة وتصميم مخطط المطبخ
  description: Relevé sur place, plan en marche en avant et bilan des puissances électriques et gaz. Nous connaissons les accès étroits de la médina. L’étude est déduite de la commande.
  descriptionAr: معاينة في عين المكان ومخطط لمسار العمل وحساب حاجيات الكهرباء والغاز. نعرف أزقة المدينة القديمة، وتخصم الدراسة من الطلبية.
  city: fes
  priceUnit: on_quote
  pictures: [service-experts]
- section: installation
  vendor: saiss-equipement
  title: Installation et mise en service de four mixte
  titleAr: تركيب فرن مختلط وتشغيله
  description: Mise à niveau, raccordement à l’eau, à l’évacuation et à l’électricité en attente, puis deux heures de prise en main. Adoucisseur et ligne électrique en sus.
  descriptionAr: تثبيت الفرن وربطه بالماء والصرف والكهرباء، ثم ساعتان لشرح الاستعمال. مزيل الكلس والخط الكهربائي غير مشمولين.
  city: fes
  priceMad: '1500.00'
  priceUnit: total
  pictures: [service-installation, combi-oven]
- section: installation
  vendor: bouregreg-froid
  title: Dépannage froid 7 jours sur 7 par un frigoriste
  titleAr: إصلاح معدات التبريد طيلة الأسبوع
  description: Armoires, vitrines, chambres froides et machines à glaçons, à Rabat, Salé et Témara. Le forfait couvre le déplacement et le diagnostic ; les pièces font l’objet d’un devis.
  descriptionAr: ثلاجات وواجهات وغرف تبريد وآلات ثلج بالرباط وسلا وتمارة. يشمل الثمن التنقل والتشخيص، وقطع الغيار حسب المقايسة.
  city: rabat
  priceMad: '450.00'
  priceUnit: total
  pictures: [service-installation, upright-fridge]
- section: installation
  vendor: barista-zellige
  title: Contrat d’entretien de machine à café
  titleAr: عقد صيانة آلة القهوة
  description: Une visite par trimestre, joints et douchettes compris, avec contrôle de l’adoucisseur. Machine de prêt si la réparation dépasse 48 heures. Engagement d’un an.
  descriptionAr: زيارة كل ثلاثة أشهر تشمل الجوانات والمصافي ومراقبة مزيل الكلس. آلة بديلة إذا تجاوز الإصلاح 48 ساعة. التزام لمدة سنة.
  city: casablanca
  priceMad: '350.00'
  priceUnit: per_month
  pictures: [service-installation, espresso-machine]
- section: installation
  vendor: tarkib-services
  title: Installation de hotte, de gaines et de réseau gaz
  titleAr: تركيب الشفاط والأنابيب وشبكة الغاز
  description: Calcul du débit, gaine jusqu’en toiture, rampe gaz et vannes de coupure. Essai d’étanchéité et procès-verbal remis à la réception.
  descriptionAr: حساب صبيب الهواء ومد الأنابيب إلى السطح وتركيب شبكة الغاز وصمامات القطع. اختبار للتسرب ومحضر عند التسليم.
  city: casablanca
  priceUnit: on_quote
  pictures: [service-installation, extractor-hood]
- section: installation
  vendor: haouz-pro-cuisine
  title: Dépannage de fours et de lave-vaisselle
  titleAr: إصلاح الأفران وغسالات الأواني
  description: Intervention sous 24 heures à Marrakech et dans la Palmeraie. Déplacement et première heure compris ; réparation garantie trois mois.
  descriptionAr: تدخل خلال 24 ساعة بمراكش والنخيل. يشمل التنقل والساعة الأولى، والإصلاح مضمون ثلاثة أشهر.
  city: marrakech
  priceMad: '400.00'
  priceUnit: total
  pictures: [service-installation, hood-dishwasher]
- section: construction
  vendor: atelier-tadelakt-agencement
  title: Aménagement clé en main de café ou de restaurant
  titleAr: تهيئة شاملة لمقهى أو مطعم
  description: Plans, vues 3D, comptoir, banquettes, zellige et tadelakt par nos artisans. Compter huit à douze semaines pour une salle de 100 m².
  descriptionAr: تصاميم وصور ثلاثية الأبعاد وكونطوار وأرائك وزليج وتادلاكت بأيدي صناعنا. من ثمانية إلى اثني عشر أسبوعا لقاعة من 100 م².
  city: marrakech
  priceUnit: on_quote
  pictures: [service-construction, bench-seat]
- section: construction
  vendor: bounyane-travaux
  title: Travaux de mise aux normes de cuisine
  titleAr: أشغال تأهيل المطبخ وفق المعايير
  description: Sol antidérapant, caniveaux inox, faïence, bac à graisses et tableau électrique. Travaux de nuit possibles pour rester ouvert.
  descriptionAr: أرضية مانعة للانزلاق ومجاري إينوكس وزليج وفاصل دهون ولوحة كهربائية. يمكن العمل ليلا ليبقى المحل مفتوحا.
  city: tanger
  priceUnit: on_quote
  pictures: [service-construction]
- section: construction
  vendor: bounyane-travaux
  title: Travaux de terrasse couverte de 30 m²
  titleAr: بناء تيراس مغطى بمساحة 30 م²
  description: Pergola en aluminium, toile rétractable, éclairage et pare-vent vitrés, posés en dix jours. L’autorisation d’occupation reste à votre charge.
  descriptionAr: عريشة من الألمنيوم وغطاء قابل للطي وإنارة وحواجز زجاجية تركب في عشرة أيام. رخصة الاستغلال على عاتقكم.
  city: rabat
  priceMad: '58000.00'
  priceUnit: total
  pictures: [service-construction, parasol]
- section: construction
  vendor: atelier-tadelakt-agencement
  title: Travaux de rénovation de riad en maison d’hôtes
  titleAr: ترميم رياض وتحويله إلى دار ضيافة
  description: Reprise de structure, étanchéité, salles de bains et création d’une cuisine professionnelle. Un conducteur de travaux vous envoie un compte rendu chaque semaine.
  descriptionAr: تقوية البنية والعزل والحمامات وإنشاء مطبخ مهني. يرسل لكم مسير الورش تقريرا كل أسبوع.
  city: essaouira
  priceUnit: on_quote
  pictures: [service-construction]
- section: rental
  vendor: saiss-equipement
  title: Location de four mixte 10 niveaux
  titleAr: كراء فرن مختلط 10 مستويات
  description: Pour mariages, séminaires ou dépannage. Livré sur piètement roulant avec dix bacs GN 1/1. Demande une prise triphasée de 32 A et un point d’eau. Deux jours minimum, caution de 10 000 MAD.
  descriptionAr: للأعراس والندوات أو لتعويض فرن معطل. يسلم على حامل بعجلات مع عشرة أحواض. يحتاج إلى كهرباء ثلاثية الطور 32 أمبير ونقطة ماء. يومان على الأقل وضمانة 10000 درهم.
  city: fes
  priceMad: '650.00'
  priceUnit: per_day
  pictures: [combi-oven, service-rental]
- section: rental
  vendor: barista-zellige
  title: Location de machine à café 2 groupes avec moulin
  titleAr: كراء آلة قهوة برأسين مع مطحنة
  description: Installation, adoucisseur et entretien compris, sans obligation d’achat de café. Contrat de douze mois, avec option de rachat.
  descriptionAr: يشمل التركيب ومزيل الكلس والصيانة دون إلزام بشراء البن. عقد لاثني عشر شهرا مع إمكانية الشراء.
  city: casablanca
  priceMad: '1200.00'
  priceUnit: per_month
  pictures: [espresso-machine, coffee-grinder, service-rental]
- section: rental
  vendor: diafa-location
  title: Location de vaisselle et de buffet pour 200 invités
  titleAr: كراء أواني وبوفيه لمئتي ضيف
  description: Assiettes, couverts, verres, services à thé et douze chafing dishes. Livraison et reprise comprises ; vous rendez la vaisselle sans la laver.
  descriptionAr: صحون وأدوات مائدة وكؤوس وأطقم أتاي واثنا عشر سخان بوفيه. يشمل التوصيل والاسترجاع، وتعاد الأواني دون غسل.
  city: rabat
  priceMad: '2400.00'
  priceUnit: per_day
  pictures: [dinner-plate, chafing-dish, service-rental]
- section: rental
  vendor: diafa-location
  title: Location de chambre froide mobile 8 m³
  titleAr: كراء غرفة تبريد متنقلة 8 م³
  description: Remorque réglable de 0 à +8 °C, avec rayonnages, sur une prise 230 V de 16 A. Déposée sur votre site dans un rayon de 40 km.
  descriptionAr: مقطورة تضبط من 0 إلى 8 درجات مع رفوف، تعمل بمأخذ 230 فولط. توصل إلى موقعكم في حدود 40 كلم.
  city: marrakech
  priceMad: '900.00'
  priceUnit: per_day
  pictures: [cold-room, service-rental]
- section: rental
  vendor: saiss-equipement
  title: Location de machine à glaçons pour la saison
  titleAr: كراء آلة ثلج لفصل الصيف
  description: Modèle de 45 kg par jour, posé avec son filtre. Trois mois minimum ; échange sous 48 heures en cas de panne.
  descriptionAr: طراز ينتج 45 كلغ في اليوم، يركب مع مصفاته. ثلاثة أشهر على الأقل، ويستبدل خلال 48 ساعة عند العطل.
  city: meknes
  priceMad: '750.00'
  priceUnit: per_month
  pictures: [ice-maker, service-rental]
- section: financing
  vendor: sanad-financement-pro
  title: Financement d’équipement en crédit-bail
  titleAr: تمويل المعدات بالإيجار التمويلي
  description: De 50 000 à 1 500 000 MAD sur 24 à 60 mois, avec un premier loyer de 10 %. Fournir le devis, deux bilans et six relevés bancaires. Sous réserve d’acceptation.
  descriptionAr: من 50000 إلى 1500000 درهم على مدى 24 إلى 60 شهرا بدفعة أولى قدرها 10%. يلزم تقديم المقايسة وحصيلتين وستة كشوف بنكية. رهين بقبول الملف.
  city: casablanca
  priceUnit: on_quote
  pictures: [service-financing]
- section: financing
  vendor: sanad-financement-pro
  title: Financement Mourabaha de matériel professionnel
  titleAr: تمويل المعدات المهنية بالمرابحة
  description: La banque participative achète le matériel et vous le revend avec une marge connue d’avance. Mensualités fixes jusqu’à cinq ans ; nous montons le dossier.
  descriptionAr: يشتري البنك التشاركي المعدات ويبيعها لكم بهامش معلوم مسبقا. أقساط ثابتة حتى خمس سنوات، ونتولى إعداد الملف.
  city: rabat
  priceUnit: on_quote
  pictures: [service-financing]
- section: financing
  vendor: cabinet-mizane-conseil
  title: Dossier de financement pour une première ouverture
  titleAr: ملف تمويل لأول مشروع
  description: Plan de financement, prévisionnel et préparation de l’entretien bancaire pour un café, un snack ou une pâtisserie. Les honoraires ne dépendent pas de la réponse de la banque.
  descriptionAr: خطة تمويل وتوقعات مالية وتحضير للمقابلة البنكية لمقهى أو سناك أو محل حلويات. الأتعاب غير مرتبطة بجواب البنك.
  city: marrakech
  priceMad: '4500.00'
  priceUnit: total
  pictures: [service-financing]
- section: financing
  vendor: saiss-equipement
  title: Financement de votre cuisine en quatre versements
  titleAr: أداء ثمن مطبخكم على أربع دفعات
  description: 'Pour une commande de 30 000 MAD ou plus : 40 % à la commande, puis trois échéances mensuelles. Réservé aux établissements ouverts depuis un an, après étude.'
  descriptionAr: 'للطلبيات ابتداء من 30000 درهم: 40% عند الطلب ثم ثلاثة أقساط شهرية. خاص بالمحلات المفتوحة منذ سنة، بعد دراسة الملف.'
  city: fes
  priceUnit: on_quote
  pictures: [service-financing]
- section: franchising
  vendor: enseignes-argane
  title: Franchise de coffee shop Noss Noss & Grain
  titleAr: امتياز مقهى نص نص آند غران
  description: Droit d’entrée pour un local de 60 à 120 m². Formation de quatre semaines et aide à l’ouverture. Redevance de 5 % ; investissement total d’environ 900 000 MAD.
  descriptionAr: رسم الانضمام لمحل من 60 إلى 120 م². تكوين لأربعة أسابيع ومواكبة عند الافتتاح. إتاوة 5% واستثمار إجمالي بنحو 900000 درهم.
  city: casablanca
  priceMad: '180000.00'
  priceUnit: total
  pictures: [espresso-machine, service-franchising]
- section: franchising
  vendor: enseignes-argane
  title: Franchise de snack La Broche du Détroit
  titleAr: امتياز سناك لابروش دو ديتروا
  description: Chawarma et grillades, sur 40 m² avec extraction. Marinades livrées par le laboratoire central. Le prix est le droit d’entrée ; redevance de 4 %.
  descriptionAr: شاورما ومشويات في محل من 40 م² بمدخنة. التتبيلات من المختبر المركزي. الثمن هو رسم الانضمام، والإتاوة 4%.
  city: tanger
  priceMad: '120000.00'
  priceUnit: total
  pictures: [chawarma-grill, service-franchising]
- section: franchising
  vendor: enseignes-argane
  title: Franchise de pâtisserie Amande & Zhar
  titleAr: امتياز حلويات أماند إي زهر
  description: Boutique sans laboratoire, livrée chaque matin, avec exclusivité sur le quartier. Droit d’entrée pour sept ans ; apport personnel conseillé de 400 000 MAD.
  descriptionAr: متجر دون مختبر يزود كل صباح، مع حصرية في الحي. رسم انضمام لسبع سنوات، وينصح بمساهمة شخصية قدرها 400000 درهم.
  city: rabat
  priceMad: '250000.00'
  priceUnit: total
  pictures: [pastry-display, service-franchising]
- section: franchising
  vendor: enseignes-argane
  title: Franchise de bar à jus Limouna Kiosque
  titleAr: امتياز كشك العصائر ليمونا
  description: Kiosque de 12 m² pour galerie marchande ou gare, tenu par deux personnes. Le droit d’entrée comprend les recettes et la formation ; matériel en sus.
  descriptionAr: كشك من 12 م² للمراكز التجارية والمحطات يسيره شخصان. يشمل رسم الانضمام الوصفات والتكوين، دون المعدات.
  city: marrakech
  priceMad: '60000.00'
  priceUnit: total
  pictures: [orange-juicer, service-franchising]
- section: employment
  vendor: brigade-recrutement
  title: 'Emploi : chef cuisinier pour un riad'
  titleAr: 'وظيفة: رئيس طهاة في رياض'
  description: CDI, cuisine marocaine et méditerranéenne, 40 couverts par soir et une équipe de quatre. Cinq ans d’expérience demandés. Salaire net, repas et transport fournis.
  descriptionAr: عقد غير محدد المدة، مطبخ مغربي ومتوسطي، 40 وجبة كل مساء وفريق من أربعة. خبرة خمس سنوات. الأجر صاف مع الوجبات والنقل.
  city: marrakech
  priceMad: '12000.00'
  priceUnit: per_month
  pictures: [service-employment]
- section: employment
  vendor: brigade-recrutement
  title: 'Emploi : barista au Maârif'
  titleAr: 'وظيفة: باريستا في المعاريف'
  description: Service du matin, six jours par semaine. Un an d’expérience sur machine à deux groupes. Salaire net déclaré à la CNSS, pourboires partagés.
  descriptionAr: فترة الصباح، ستة أيام في الأسبوع. خبرة سنة على آلة برأسين. أجر صاف مصرح به لدى الضمان الاجتماعي، والإكراميات مشتركة.
  city: casablanca
  priceMad: '4800.00'
  priceUnit: per_month
  pictures: [service-employment]
- section: employment
  vendor: brigade-recrutement
  title: 'Emploi en extra : serveurs pour banquets'
  titleAr: 'عمل مؤقت: نادلون للحفلات'
  description: Serveurs et chefs de rang en tenue, disponibles sous 48 heures pour mariages et séminaires. Tarif par personne pour huit heures, assurance comprise.
  descriptionAr: نادلون بزي موحد متاحون خلال 48 ساعة للأعراس والندوات. الثمن للشخص عن ثماني ساعات ويشمل التأمين.
  city: agadir
  priceMad: '350.00'
  priceUnit: per_day
  pictures: [service-employment]
- section: employment
  vendor: brigade-recrutement
  title: 'Emploi : pâtissier tourier'
  titleAr: 'وظيفة: حلواني مختص في المورقات'
  description: Viennoiserie et pâtisserie marocaine dans un laboratoire neuf, de 5 h à 13 h. Diplôme ou trois ans de pratique. CDI après la période d’essai.
  descriptionAr: معجنات وحلويات مغربية في مختبر جديد، من الخامسة صباحا إلى الواحدة زوالا. دبلوم أو ثلاث سنوات من الممارسة. عقد دائم بعد فترة التجربة.
  city: fes
  priceMad: '6500.00'
  priceUnit: per_month
  pictures: [service-employment]
- section: business_sale
  vendor: sarout-transactions
  title: Café à vendre avec terrasse, ville nouvelle
  titleAr: مقهى للبيع مع تيراس بالمدينة الجديدة
  description: Fonds de commerce de 110 m² en angle, avec 60 places en terrasse. Loyer de 7 500 MAD par mois, matériel compris. Comptes des trois dernières années sur demande.
  descriptionAr: أصل تجاري بمساحة 110 م² في زاوية مع 60 مقعدا في التيراس. الكراء 7500 درهم شهريا والمعدات مشمولة. حسابات السنوات الثلاث الأخيرة عند الطلب.
  city: fes
  priceMad: '850000.00'
  priceUnit: total
  pictures: [service-business-sale, terrace-chair]
- section: business_sale
  vendor: sarout-transactions
  title: Restaurant à vendre, 80 couverts à Gauthier
  titleAr: مطعم للبيع، 80 مقعدا بحي غوتييه
  description: Fonds de commerce de 190 m², avec cuisine refaite il y a deux ans et extraction en toiture. Clientèle de bureaux à midi. Loyer de 24 000 MAD par mois.
  descriptionAr: أصل تجاري بمساحة 190 م² بمطبخ جدد قبل سنتين ومدخنة إلى السطح. زبناء من المكاتب وقت الغداء. الكراء 24000 درهم شهريا.
  city: casablanca
  priceMad: '1900000.00'
  priceUnit: total
  pictures: [service-business-sale, dining-table]
- section: business_sale
  vendor: sarout-transactions
  title: Riad à vendre, 8 chambres en exploitation
  titleAr: رياض للبيع، 8 غرف قيد الاستغلال
  description: Murs titrés et fonds, à cinq minutes à pied d’un accès voiture. Patio avec bassin, terrasse et cuisine équipée. L’équipe de cinq personnes souhaite rester.
  descriptionAr: عقار محفظ مع الأصل التجاري، على بعد خمس دقائق مشيا من ممر السيارات. فناء بصهريج وسطح ومطبخ مجهز. يرغب الفريق المكون من خمسة أشخاص في البقاء.
  city: marrakech
  priceMad: '5400000.00'
  priceUnit: total
  pictures: [service-business-sale]
- section: business_sale
  vendor: sarout-transactions
  title: Boulangerie-pâtisserie à vendre à l’Agdal
  titleAr: مخبزة وحلويات للبيع بأكدال
  description: Fonds de commerce avec boutique de 45 m² et fournil de 70 m². Four à sole, pétrin et vitrines compris. Cession pour départ à la retraite.
  descriptionAr: أصل تجاري بمتجر من 45 م² ومخبز من 70 م². يشمل الفرن والعجانة والواجهات. البيع بسبب التقاعد.
  city: rabat
  priceMad: '720000.00'
  priceUnit: total
  pictures: [service-business-sale, deck-oven]
- section: used_equipment
  vendor: saiss-equipement
  title: Four mixte Ourika 7 niveaux d’occasion
  titleAr: فرن مختلط أوريكا 7 مستويات مستعمل
  description: Modèle FM-711 de quatre ans, triphasé. Détartré dans notre atelier, joint et sonde neufs. Garanti six mois, visible en marche.
  descriptionAr: طراز FM-711 عمره أربع سنوات، ثلاثي الطور. أزيل كلسه في ورشتنا وغير جوانه ومسباره. ضمان ستة أشهر ويمكن معاينته مشغلا.
  city: fes
  priceMad: '24000.00'
  priceUnit: total
  pictures: [combi-oven, service-used-equipment]
- section: used_equipment
  vendor: seconde-toque
  title: Machine à café 2 groupes d’occasion, révisée
  titleAr: آلة قهوة برأسين مستعملة بعد المراجعة
  description: Rifmoka Medina 2A de cinq ans. Chaudière détartrée, pompe et joints changés ; quelques rayures sur un flanc. Garantie trois mois.
  descriptionAr: ريفموكا Medina 2A عمرها خمس سنوات. نظف المرجل وغيرت المضخة والجوانات، مع خدوش على أحد الجانبين. ضمان ثلاثة أشهر.
  city: casablanca
  priceMad: '14500.00'
  priceUnit: total
  pictures: [espresso-machine, service-used-equipment]
- section: used_equipment
  vendor: seconde-toque
  title: Lot d’occasion de 40 chaises et 10 tables de terrasse
  titleAr: 40 كرسيا و10 طاولات تيراس مستعملة
  description: Chaises tressées sur aluminium et guéridons de 60 cm, utilisés deux saisons. Vendus en un seul lot, à enlever sur place.
  descriptionAr: كراسي مضفورة بهيكل ألمنيوم وطاولات من 60 سم استعملت موسمين. تباع دفعة واحدة وتستلم في عين المكان.
  city: rabat
  priceMad: '9600.00'
  priceUnit: total
  pictures: [terrace-chair, bistro-table, service-used-equipment]
- section: used_equipment
  vendor: bouregreg-froid
  title: Armoire réfrigérée 2 portes d’occasion
  titleAr: ثلاجة ببابين مستعملة
  description: 1 400 L en inox, compresseur remplacé cette année. Testée 72 heures et livrée avec six clayettes. Garantie six mois.
  descriptionAr: 1400 لتر من الإينوكس، غير ضاغطها هذه السنة. اختبرت 72 ساعة وتسلم مع ستة رفوف. ضمان ستة أشهر.
  city: sale
  priceMad: '10500.00'
  priceUnit: total
  pictures: [upright-fridge, service-used-equipment]
- section: used_equipment
  vendor: seconde-toque
  title: Pétrin à spirale 53 L d’occasion
  titleAr: عجانة حلزونية 53 لترا مستعملة
  description: Triphasé à deux vitesses, issu d’une pizzeria. Courroies neuves et grille de sécurité contrôlée. Essai possible avant achat.
  descriptionAr: ثلاثية الطور بسرعتين، من محل بيتزا. أحزمة جديدة وشبكة أمان مفحوصة. يمكن تجربتها قبل الشراء.
  city: meknes
  priceMad: '8200.00'
  priceUnit: total
  pictures: [spiral-mixer, service-used-equipment]
- section: opportunities
  vendor: sarout-transactions
  title: Gérance libre d’un restaurant en terrasse face à la mer
  titleAr: تسيير حر لمطعم بتيراس يطل على البحر
  description: Cinquante couverts sur le toit d’un hôtel, cuisine équipée. Contrat de trois ans avec trois mois de caution. Les petits-déjeuners de l’hôtel assurent un revenu régulier.
  descriptionAr: خمسون مقعدا على سطح فندق مع مطبخ مجهز. عقد لثلاث سنوات وضمانة ثلاثة أشهر. يوفر فطور نزلاء الفندق دخلا منتظما.
  city: essaouira
  priceMad: '15000.00'
  priceUnit: per_month
  pictures: [service-opportunities]
- section: opportunities
  vendor: enseignes-argane
  title: Concept de cuisine partagée pour la livraison
  titleAr: مطبخ مشترك لخدمة التوصيل
  description: Un poste de 18 m² avec hotte, froid et plonge commune, pour tester une marque sans ouvrir de salle. Eau et nettoyage compris, préavis d’un mois.
  descriptionAr: ركن من 18 م² بشفاط وتبريد ومغسل مشترك لتجربة علامتكم دون فتح قاعة. يشمل الماء والنظافة، مع إشعار بشهر.
  city: casablanca
  priceMad: '6500.00'
  priceUnit: per_month
  pictures: [service-opportunities, gas-range]
- section: opportunities
  vendor: enseignes-argane
  title: Concept de food truck prêt à exploiter
  titleAr: مشروع شاحنة طعام جاهزة للاستغلال
  description: Fourgon aménagé avec plancha, friteuse et table réfrigérée, carte de sandwichs de poisson et identité visuelle. L’autorisation de stationnement reste à obtenir.
  descriptionAr: شاحنة مجهزة ببلانشا ومقلاة وطاولة مبردة، مع قائمة سندويتشات السمك وهوية بصرية. رخصة الوقوف على عاتق المشتري.
  city: tanger
  priceMad: '320000.00'
  priceUnit: total
  pictures: [service-opportunities]
- section: opportunities
  vendor: cabinet-mizane-conseil
  title: Associé recherché pour un salon de thé en médina
  titleAr: مطلوب شريك لقاعة شاي بالمدينة القديمة
  description: Le propriétaire d’une maison restaurée apporte les murs et cherche un exploitant qui finance l’équipement. Répartition du capital à discuter ; dossier remis après un premier entretien.
  descriptionAr: يقدم مالك دار مرممة العقار ويبحث عن مسير يمول التجهيز. توزيع رأس المال قابل للنقاش، ويسلم الملف بعد لقاء أول.
  city: fes
  priceUnit: on_quote
  pictures: [service-opportunities, teapot]
