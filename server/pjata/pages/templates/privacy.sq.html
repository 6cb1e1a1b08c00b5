{% extends "pages/public_layout.html" %}

{% block title %}Privatësia jote{% endblock %}
{% block lead %}Pjata nuk ka reklama dhe nuk i shet kurrë të dhënat e tua. Ja çfarë ruajmë dhe pse.{% endblock %}

{% block content %}
  <article class="card prose">
    <h2>Kur e përdor pa llogari</h2>
    <p>Aplikacioni dërgon vendndodhjen tënde, ose qytetin që ke zgjedhur, dhe atë që kërkon, që të të tregojmë çfarë ke pranë. I përdorim për t’u përgjigjur dhe nuk i ruajmë. Aplikacioni nuk e lexon kurrë vendndodhjen në sfond. Cilësimet dhe listat e fundit që ke hapur qëndrojnë në telefonin tënd.</p>
    <p>Regjistrat tanë shënojnë llojin e kërkesës, kohën dhe nëse funksionoi. Nuk përmbajnë vendndodhje, tekst kërkimi, email apo adresë IP.</p>

    <h2>Çfarë ruajmë kur hyn në llogari</h2>
    <ul>
      <li><strong>Llogarinë tënde:</strong> adresën e emailit, gjuhën, pamjen, rrezen e njoftimeve, nëse drejton një restorant, hyrjet aktive, si dhe kur u regjistrove, pranove kushtet dhe lejove veçoritë me IA.</li>
      <li><strong>Vendndodhjen e fundit</strong> ose qytetin e zgjedhur, me saktësi rreth 100 metra, për njoftimet e ofertave pranë teje. Nuk mbajmë historik vendndodhjesh.</li>
      <li><strong>Çfarë ndjek,</strong> njoftimet e tua dhe nëse i ke lexuar, si dhe identifikuesin e njoftimeve të telefonit nëse i lejon ato.</li>
      <li><strong>Bisedën tënde</strong> me asistentin.</li>
      <li><strong>Raportimet e tua.</strong> Ekipi ynë i sheh bashkë me emailin tënd; restoranti jo. Nëse raporton një përgjigje të asistentit, ekipi sheh atë përgjigje dhe mesazhin të cilit i përgjigjet. Këto të dyja i mbajmë derisa të shqyrtohen, edhe nëse e fshin bisedën.</li>
    </ul>

    <h2>Nëse drejton një restorant</h2>
    <p>Emri, adresa, pika në hartë, telefoni, orari, menuja, ofertat dhe fotot bëhen publike sapo i publikon. Emaili yt jo. Ruajmë edhe draftet, shitjet që shënon dhe çdo pezullim bashkë me arsyen. Nga çdo foto heqim të dhënat e vendndodhjes dhe të kamerës. Skanimet e menusë janë private.</p>

    <h2>Kush tjetër merr të dhëna</h2>
    <ul>
      <li><strong>Shërbimi i emailit</strong> merr adresën tënde, që të të sjellë kodin.</li>
      <li><strong>Shërbimi i kërkimit të adresave</strong> merr vendet që shkruan dhe koordinatat që duhen kërkuar, pa asgjë për llogarinë tënde.</li>
      <li><strong>Një model i inteligjencës artificiale (IA),</strong> vetëm pasi ti pranon, merr mesazhet e fundit të bisedës, emrat e restoranteve dhe të seksioneve të menusë sate, tekstin që përkthen dhe menutë që skanon. Nuk i dërgojmë emailin apo vendndodhjen tënde.</li>
      <li><strong>Apple ose Google</strong> shfaq hartën, ndaj sheh adresën tënde IP dhe zonën që po shikon. E njëjta kompani sjell edhe njoftimet, ndaj merr identifikuesin e njoftimeve dhe tekstin e tyre. Udhëzimet hapen në aplikacionin tënd të hartave.</li>
      <li><strong>Firebase Crashlytics i Google</strong> merr një raport kur aplikacioni ka defekt: vendin në kodin tonë, modelin e telefonit, versionin e sistemit dhe një identifikues të instalimit. Raportet nuk përmbajnë tekstet, bisedën, emailin apo vendndodhjen tënde.</li>
    </ul>

    <h2>Sa kohë i ruajmë</h2>
    <ul>
      <li>Kodi skadon pas 10 minutash dhe më pas fshihet bashkë me adresën ku u dërgua.</li>
      <li>Për të kufizuar abuzimin, i numërojmë kërkesat për kod për rreth një orë, sipas një shenje të koduar të emailit dhe adresës IP.</li>
      <li>Skanimet e menusë dhe fotot që nuk i përdor fshihen pas rreth një dite.</li>
      <li>Gjithçka tjetër qëndron derisa ta heqësh ose të <a href="/delete-account?lang=sq">fshish llogarinë</a>. Fshirja nis menjëherë dhe përfundon brenda 30 ditëve.</li>
    </ul>
    <p>Këto faqe vendosin vetëm një cookie, që mban mend gjuhën tënde.</p>

    <h2>Të drejtat e tua</h2>
    <p>Mund të kërkosh t’i shohësh, korrigjosh, eksportosh ose fshish të dhënat e tua, apo të tërheqësh pëlqimin, te <a href="mailto:{{ contact_email }}">{{ contact_email }}</a>. Vendndodhjen dhe njoftimet mund t’i çaktivizosh te cilësimet e telefonit. Mund të ankohesh edhe te Komisioneri për të Drejtën e Informimit dhe Mbrojtjen e të Dhënave Personale.</p>
  </article>
{% endblock %}
