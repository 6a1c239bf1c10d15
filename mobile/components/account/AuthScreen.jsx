import BackButton from '../ui/BackButton';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Hero from '../ui/Hero';
import Logo from '../ui/Logo';
import Row from '../ui/Row';
import Screen from '../ui/Screen';
import Text from '../ui/Text';
import LanguageToggle from './LanguageToggle';

/** The frame of the sign-in screens: the logo above one card, and `footer` below it. */
export default function AuthScreen({ tagline, title, message, fallbackHref, footer, children }) {
  const hero = (
    <Hero overlap>
      <Row justify="space-between">
        <BackButton variant="onHero" fallbackHref={fallbackHref} />
        <LanguageToggle />
      </Row>
      <Column gap="xs" align="center">
        <Logo onHero size={44} />
        {tagline ? (
          <Text color="inverse" align="center">
            {tagline}
          </Text>
        ) : null}
      </Column>
    </Hero>
  );

  return (
    <Screen width="form" cover={hero}>
      <Card padded={false}>
        <Column gap="lg" padding="lg">
          <Column gap="xs">
            <Text variant="title">{title}</Text>
            <Text color="secondary">{message}</Text>
          </Column>
          {children}
        </Column>
      </Card>
      {footer}
    </Screen>
  );
}
