use rand::seq::IndexedRandom;
use unicode_normalization::UnicodeNormalization;

/// Lacks 0, 1, B, G, I, L, O, S, U and Z, each of which looks like another character.
const ALPHABET: &[u8] = b"23456789ACDEFHJKMNPQRTVWXY";
const LENGTH: usize = 8;

pub fn generate_join_code() -> String {
    let mut rng = rand::rng();
    let bytes = (0..LENGTH).filter_map(|_| ALPHABET.choose(&mut rng));
    bytes.copied().map(char::from).collect()
}

/// Ignores case, and whatever is neither a letter nor a digit. Returns `None` for a malformed code.
pub fn parse_join_code(text: &str) -> Option<String> {
    let characters = text.nfkc().filter(|character| character.is_alphanumeric());
    let code = String::from_iter(characters.take(LENGTH + 1)).to_ascii_uppercase();
    (code.len() == LENGTH && code.bytes().all(|byte| ALPHABET.contains(&byte))).then_some(code)
}

/// Inserts the hyphen with which a code is shown.
pub fn format_join_code(code: &str) -> String {
    let (first_half, second_half) = code.split_at(LENGTH / 2);
    format!("{first_half}-{second_half}")
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn parse_join_code_ignores_case_and_separators() {
        for text in [
            "k7m4-q2xp",
            " K7M4 Q2XP\n",
            "K7M4\u{2013}Q2XP",
            "Ｋ7M4\u{A0}Q2XP",
        ] {
            assert_eq!(parse_join_code(text).as_deref(), Some("K7M4Q2XP"), "{text}");
        }
    }

    #[test]
    fn parse_join_code_rejects_a_malformed_code() {
        for text in ["", "K7M4Q2X", "K7M4Q2XPP", "K7M4Q2X0", "K7M4Q2é"] {
            assert_eq!(parse_join_code(text), None, "{text}");
        }
    }
}
