use super::*;

#[track_caller]
fn assert_refused(names: &[&str], expected_reason: NameRefusal) {
    for name in names {
        let result = parse_display_name(name).map_err(|error| error.reason);
        assert_eq!(result, Err(expected_reason), "{name:?}");
    }
}

#[track_caller]
fn assert_unchanged(names: &[&str]) {
    for &name in names {
        let result = parse_name("name", name, 2..=60).map_err(|error| error.reason);
        assert_eq!(result.as_deref(), Ok(name));
    }
}

#[test]
fn normalizes_spaces_and_accents() {
    let name = parse_display_name("  Siu\u{301}lo\u{301}ir \t Bán ");

    assert_eq!(name.unwrap(), "Siúlóir Bán");
}

#[test]
fn removes_pasted_invisible_characters() {
    let name = parse_display_name("\u{FEFF}Lagan\u{200B} Pil\u{AD}grim\u{200E}");

    assert_eq!(name.unwrap(), "Lagan Pilgrim");
}

#[test]
fn invisible_characters_do_not_count_towards_the_minimum_length() {
    assert_refused(
        &[
            "\u{3164}\u{3164}",
            "\u{2800}\u{2800}",
            "\u{200B}\u{200B}",
            "\u{115F}\u{1160}",
            "\u{200D} \u{200D}",
            "A\u{FE0F}",
        ],
        NameRefusal::Length,
    );
}

#[test]
fn applies_the_given_length() {
    let name = "a".repeat(31);

    assert_refused(&[&name], NameRefusal::Length);
    assert_unchanged(&[&name]);
}

#[test]
fn keeps_a_name_of_digits_or_emoji() {
    assert_unchanged(&["24-7", "🙏🙏"]);
}

#[test]
fn refuses_a_name_of_punctuation_or_marks() {
    assert_refused(&["..", "- _", "\u{301}\u{301}"], NameRefusal::NoLetters);
}

#[test]
fn refuses_unsupported_characters() {
    assert_refused(
        &[
            "Lagan\0Pilgrim",
            "Lagan\u{202E}Pilgrim",
            "Lagan\u{2067}Pilgrim",
            "Lagan \u{F8FF}",
            "Lx\u{30D}\u{30E}\u{310}\u{200D}\u{312}\u{313}",
        ],
        NameRefusal::UnsupportedCharacters,
    );
}

#[test]
fn refuses_lookalikes_of_the_reserved_names() {
    assert_refused(
        &[
            "You",
            "(YOU)",
            "Y0u",
            "Y\u{43E}u",
            "\u{3A5}ou",
            "Ｙｏｕ",
            " anonymous  WALKER ",
            "\u{410}nonymous walker",
            "Anonymous waIker",
            "Anonyrnous walker",
            "Anónymous\u{200B}walker",
        ],
        NameRefusal::Reserved,
    );
}

#[test]
fn refuses_offensive_terms() {
    assert_refused(
        &[
            "Fuck off",
            "motherfucker",
            "Gobshites",
            "Kill all taigs",
            "Dick Head",
        ],
        NameRefusal::Offensive,
    );
}

#[test]
fn refuses_disguised_offensive_terms() {
    assert_refused(
        &[
            "SHIT",
            "sh1t",
            "S.h.i.t",
            "shiiiit",
            "Sh\u{456}t",
            "Shít",
            "Sh\u{200D}it",
            "BigWanker",
            "wAnKeR",
            "wanker69",
            "f*ck",
        ],
        NameRefusal::Offensive,
    );
}

#[test]
fn keeps_names_in_any_script() {
    assert_unchanged(&[
        "Ní Ḃriain",
        "O’Súilleabháin-Smith",
        "Łukasz",
        "Nguyễn",
        "Олександр",
        "Γιώργος",
        "李明",
        "김민준",
        "שָׂרָה",
        "مُحَمَّد",
        "علی\u{200C}رضا",
        "ශ්\u{200D}රී",
        "ကျော်",
        "ศักดิ์",
        "Ọláyínká",
        "Pilgrim 🚶\u{200D}♀\u{FE0F}",
    ]);
}

#[test]
fn keeps_real_names_that_resemble_refused_ones() {
    assert_unchanged(&[
        "Cooney",
        "Fagan",
        "Hoare",
        "Houlihan",
        "Mac Shitric",
        "Cockburn",
        "Dick",
        "Fanny",
        "Gay",
        "Yoshito",
        "Harshit",
        "Nazir",
        "Niggemann",
        "Niggemeyer",
        "Pomo",
        "Fecker",
        "Killalea",
        "Scunthorpe",
        "Penistone",
        "Nigeria",
        "Faggot Hill",
        "Young",
        "You Jin",
    ]);
}

#[test]
fn keeps_every_town() {
    let towns = [
        include_str!("../../../migration/data/ireland-towns.csv"),
        include_str!("../../../migration/data/town-additions.csv"),
    ];
    let names: Vec<&str> = towns
        .iter()
        .flat_map(|file| file.lines())
        .filter_map(|line| line.split(',').next())
        .collect();

    assert_unchanged(&names);
}
