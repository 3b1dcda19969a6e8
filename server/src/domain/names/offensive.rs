//! Matches whole words against a short list. Chat filters match inside words, and so refuse
//! Cooney, Houlihan and Annalong. Reports cover what this filter misses.

use std::sync::LazyLock;

use regex::Regex;
use unicode_normalization::UnicodeNormalization;

use super::skeleton::compute_skeleton;

/// Matches the output of `join_skeletons`.
static TERM_PATTERN: LazyLock<Regex> = LazyLock::new(|| {
    let patterns: Vec<String> = include_str!("offensive_terms.txt")
        .lines()
        .filter(|line| !line.starts_with('#'))
        .flat_map(str::split_whitespace)
        .map(convert_term_to_pattern)
        .collect();
    Regex::new(&patterns.join("|")).expect("terms contain only letters and wildcards")
});

/// A capital after a small letter starts a new word, as in "MaryAnn".
static CAMEL_CASE_BOUNDARY: LazyLock<Regex> =
    LazyLock::new(|| Regex::new(r"(\p{Ll})(\p{Lu})").expect("the pattern is valid"));

pub fn is_offensive(name: &str) -> bool {
    let name: String = name.nfkc().collect();
    let with_letters: String = name.chars().map(decode_letter_substitute).collect();
    [name, with_letters].iter().any(|text| {
        let split_text = CAMEL_CASE_BOUNDARY.replace_all(text, "$1 $2");
        TERM_PATTERN.is_match(&join_skeletons(text))
            || TERM_PATTERN.is_match(&join_skeletons(&split_text))
    })
}

fn decode_letter_substitute(character: char) -> char {
    match character {
        '4' | '@' => 'a',
        '3' => 'e',
        '1' | '!' => 'i',
        '0' => 'o',
        '5' | '$' => 's',
        '7' => 't',
        _ => character,
    }
}

/// Returns the skeleton of each word between spaces. Consecutive single letters are one word.
fn join_skeletons(text: &str) -> String {
    let words: Vec<&str> = text
        .split(|character: char| !character.is_alphabetic())
        .filter(|word| !word.is_empty())
        .collect();
    let is_single_letter = |word: &str| word.chars().count() == 1;
    let skeletons: Vec<String> = words
        .chunk_by(|first, second| is_single_letter(first) && is_single_letter(second))
        .map(|parts| compute_skeleton(&parts.concat()))
        .collect();
    format!(" {} ", skeletons.join(" "))
}

fn convert_term_to_pattern(term: &str) -> String {
    let pattern: String = term
        .chars()
        .map(|character| match character {
            '*' => "[^ ]*".to_owned(),
            '-' => " ?".to_owned(),
            '?' => "?".to_owned(),
            // A letter may be stretched, but not merely doubled, which often spells a real name.
            letter => {
                let skeleton = compute_skeleton(&letter.to_string());
                format!("(?:{skeleton}|(?:{skeleton}){{3,}})")
            }
        })
        .collect();
    format!(" {pattern} ")
}
