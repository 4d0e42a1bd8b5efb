-- +goose Up
CREATE TABLE glossary_entries (
    source_language text NOT NULL CHECK (source_language IN ('hi', 'gu')),
    source_term     text NOT NULL CHECK (btrim(source_term) <> ''),
    target_term     text NOT NULL CHECK (btrim(target_term) <> ''),
    PRIMARY KEY (source_language, source_term)
);

-- +goose Down
DROP TABLE glossary_entries;
