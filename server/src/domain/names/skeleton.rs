use unicode_normalization::UnicodeNormalization;
use unicode_security::skeleton;

/// Returns a key that is equal for texts that look alike, apart from case, accents, spaces and
/// punctuation. It extends the skeleton of UTS #39, which distinguishes those.
pub fn compute_skeleton(text: &str) -> String {
    let text: String = text.nfkd().collect();
    // The first pass maps a capital by its own shape: Greek "Υ" is a Y, but "υ" is a u.
    let text: String = skeleton(&text).flat_map(char::to_lowercase).collect();
    skeleton(&text)
        .filter(|character| character.is_alphanumeric())
        // The skeleton of "I" is "l", so "i" must have the same one.
        .map(|character| if character == 'i' { 'l' } else { character })
        .collect()
}
