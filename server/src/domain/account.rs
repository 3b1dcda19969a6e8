//! Rules for emails, passwords and display names.

use std::ops::RangeInclusive;

use lettre::Address;
use unicode_normalization::UnicodeNormalization;

use super::validation::{InvalidValue, check_length};

const EMAIL_LENGTH: RangeInclusive<usize> = 3..=254;
const PASSWORD_LENGTH: RangeInclusive<usize> = 8..=128;
const DISPLAY_NAME_LENGTH: RangeInclusive<usize> = 2..=30;

/// Returns `email` as it is stored and compared: trimmed and in lower case.
pub fn parse_email(email: &str) -> Result<String, InvalidValue> {
    check_length("email", email.trim(), EMAIL_LENGTH)?;
    let email: String = email.trim().to_lowercase().nfc().collect();
    match email.parse::<Address>() {
        Ok(address) if address.domain().contains('.') && !email.contains(char::is_control) => {
            Ok(email)
        }
        _ => Err(InvalidValue::new("email", "must be an email address")),
    }
}

pub fn check_password(field: &'static str, password: &str) -> Result<(), InvalidValue> {
    check_length(field, password, PASSWORD_LENGTH)
}

/// Returns `name` trimmed, with single spaces and composed accents.
pub fn parse_display_name(name: &str) -> Result<String, InvalidValue> {
    const FIELD: &str = "display_name";

    let words: Vec<&str> = name.split_whitespace().collect();
    let name: String = words.join(" ").nfc().collect();
    check_length(FIELD, &name, DISPLAY_NAME_LENGTH)?;
    if name.contains(|character: char| character.is_control() || is_bidi_override(character)) {
        return Err(InvalidValue::new(
            FIELD,
            "must not contain control characters",
        ));
    }
    if is_reserved_name(&name) {
        return Err(InvalidValue::new(FIELD, "must not be \"Anonymous walker\""));
    }
    Ok(name)
}

/// These characters would reverse the text that follows the name on another user's screen.
fn is_bidi_override(character: char) -> bool {
    matches!(character, '\u{202A}'..='\u{202E}' | '\u{2066}'..='\u{2069}')
}

/// Compares letters and digits only, so that invisible characters cannot disguise the name.
fn is_reserved_name(name: &str) -> bool {
    let letters: String = name
        .nfkc()
        .filter(|character| character.is_alphanumeric())
        .collect();
    letters.eq_ignore_ascii_case("anonymouswalker")
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn parse_email_trims_and_lowercases() {
        assert_eq!(
            parse_email(" Walker@Example.COM\n").unwrap(),
            "walker@example.com"
        );
    }

    #[test]
    fn parse_email_accepts_an_apostrophe_and_a_tag() {
        assert!(parse_email("o'walker+turas@example.com").is_ok());
    }

    #[test]
    fn parse_email_rejects_malformed_addresses() {
        for email in [
            "",
            "walker",
            "walker@example",
            "a b@example.com",
            "a\0@example.com",
            "a@example.com\r\nBcc: b@example.com",
        ] {
            assert!(parse_email(email).is_err(), "accepted {email:?}");
        }
    }

    #[test]
    fn check_password_counts_code_points() {
        assert!(check_password("password", &"🙏".repeat(128)).is_ok());
        assert!(check_password("password", &"🙏".repeat(7)).is_err());
        assert!(check_password("password", &"a".repeat(129)).is_err());
    }

    #[test]
    fn parse_display_name_normalizes_spaces_and_accents() {
        assert_eq!(
            parse_display_name("  Siu\u{301}lo\u{301}ir \t Bán ").unwrap(),
            "Siúlóir Bán"
        );
    }

    #[test]
    fn parse_display_name_rejects_the_anonymous_label() {
        for name in [
            "Anonymous walker",
            " anonymous  WALKER ",
            "Anonymous\u{200B} walker",
        ] {
            assert!(parse_display_name(name).is_err(), "accepted {name:?}");
        }
    }

    #[test]
    fn parse_display_name_rejects_control_characters() {
        for name in ["Lagan\0Pilgrim", "Lagan\u{202E}Pilgrim"] {
            assert!(parse_display_name(name).is_err(), "accepted {name:?}");
        }
    }
}
